import { languageNames, type Voice } from '@earmark/contract';

export interface Credit {
  work: string;
  by: string;
  licence: string;
}

const OPEN_FONT = 'SIL Open Font License 1.1';

export const fontCredits: Credit[] = [
  { work: 'Newsreader', by: 'The Newsreader Project Authors', licence: OPEN_FONT },
  { work: 'DM Sans', by: 'The DM Sans Project Authors', licence: OPEN_FONT },
  { work: 'JetBrains Mono', by: 'The JetBrains Mono Project Authors', licence: OPEN_FONT },
];

export const libraryCredits: Credit[] = [
  { work: 'React and React Native', by: 'Meta Platforms, Inc. and affiliates', licence: 'MIT' },
  { work: 'React Native for Web', by: 'Nicolas Gallagher and Meta Platforms, Inc.', licence: 'MIT' },
  { work: 'Expo', by: '650 Industries, Inc.', licence: 'MIT' },
  { work: 'Expo Share Intent', by: 'Evan Bacon and contributors', licence: 'MIT' },
  { work: 'React Navigation', by: 'React Navigation Contributors', licence: 'MIT' },
  { work: 'Reanimated, Worklets, Gesture Handler and Screens', by: 'Software Mansion', licence: 'MIT' },
  { work: 'Safe Area Context', by: 'Th3rd Wave', licence: 'MIT' },
  { work: 'React Native SVG', by: 'Horcrux', licence: 'MIT' },
  { work: 'NetInfo', by: 'Facebook, Inc.', licence: 'MIT' },
  { work: 'FlashList', by: 'Shopify Inc.', licence: 'MIT' },
  { work: 'React Native Firebase', by: 'Invertase Limited and contributors', licence: 'Apache-2.0' },
  { work: 'Formik', by: 'Jared Palmer', licence: 'Apache-2.0' },
  { work: 'hls.js', by: 'Dailymotion', licence: 'Apache-2.0' },
  { work: 'Zod', by: 'Colin McDonnell', licence: 'MIT' },
  { work: 'Zustand', by: 'Paul Henschel', licence: 'MIT' },
];

/** What the server uses to turn a page into speech. */
export const speechCredits: Credit[] = [
  { work: 'eSpeak NG', by: 'The eSpeak NG contributors', licence: 'GPL-3.0' },
  { work: 'ONNX Runtime', by: 'Microsoft Corporation', licence: 'MIT' },
  { work: 'Unicode CLDR', by: 'Unicode, Inc.', licence: 'Unicode-3.0' },
  { work: 'fastText language identification', by: 'Facebook, Inc.', licence: 'CC BY-SA 3.0' },
  { work: 'LAME', by: 'The LAME Project', licence: 'LGPL' },
];

const MOST_NAMED = 3;

function summarise(names: string[], plural: string): string {
  const distinct = [...new Set(names)];
  return distinct.length > MOST_NAMED ? `${distinct.length} ${plural}` : distinct.join(', ');
}

/** One credit for each source, since a single recording project can supply a hundred voices. */
export function voiceCredits(voices: Voice[]): Credit[] {
  const sources = new Map(voices.map((voice) => [voice.credit + voice.licence, voice]));
  return [...sources.values()].map(({ credit, licence }) => {
    const supplied = voices.filter((voice) => voice.credit === credit && voice.licence === licence);
    const spoken = summarise(
      supplied.map(({ language }) => languageNames[language]),
      'languages',
    );
    const speakers = summarise(
      supplied.map(({ name }) => name),
      'voices',
    );
    return { work: `${spoken}: ${speakers}`, by: credit, licence };
  });
}
