import { languageNames, languages, type Voice } from '@earmark/contract';

interface VoicePromise {
  /** The line on each tier's card. */
  benefit: string;
  smallPrint?: string;
}

function namesOf(some: Voice['language'][]): string {
  return some
    .map((language) => languageNames[language])
    .join(', ')
    .replace(/, (?=\w+$)/, ' and ');
}

/** What a subscription adds, judged by the voices that this server really has. */
export function voicePromise(voices: Voice[]): VoicePromise {
  if (voices.length === 0) return { benefit: 'Every available voice' };
  if (!voices.some((voice) => voice.premium))
    return { benefit: 'Standard voices', smallPrint: 'Paid plans have the same voices as Free at present.' };

  const all = `All ${voices.length} voices`;
  const high = voices.filter((voice) => voice.quality === 'high');
  if (high.length === 0) return { benefit: all, smallPrint: 'All voices are of standard quality at present.' };

  const benefit = `${all}, ${high.length} in high quality`;
  const served = languages.filter((language) => high.some((voice) => voice.language === language));
  const unserved = languages.filter((language) => !served.includes(language));
  if (unserved.length === 0) return { benefit };
  const reach =
    served.length <= unserved.length ? `${namesOf(served)} only` : `every language except ${namesOf(unserved)}`;
  return { benefit, smallPrint: `High-quality voices speak ${reach}.` };
}
