import { type Language, toLanguage } from '@earmark/contract';
import type { TextStyle } from 'react-native';
import type { fontFiles } from './fontFiles';

interface Face {
  family: keyof typeof fontFiles;
  /** The weight of the system font that stands in for the languages this face lacks. */
  weight: TextStyle['fontWeight'];
  lacks: Language[];
}

const nonLatin: Language[] = ['ar', 'el', 'hi', 'ja', 'ko', 'ru', 'uk', 'zh'];
const beyondSans: Language[] = [...nonLatin, 'vi'];

const serif: Face = { family: 'Newsreader_400Regular', weight: '400', lacks: nonLatin };
const serifMedium: Face = { family: 'Newsreader_500Medium', weight: '500', lacks: nonLatin };
const serifBold: Face = { family: 'Newsreader_700Bold', weight: '700', lacks: nonLatin };
const sans: Face = { family: 'DMSans_400Regular', weight: '400', lacks: beyondSans };
const sansMedium: Face = { family: 'DMSans_500Medium', weight: '500', lacks: beyondSans };
const sansBold: Face = { family: 'DMSans_600SemiBold', weight: '600', lacks: beyondSans };
const mono: Face = { family: 'JetBrainsMono_500Medium', weight: '500', lacks: nonLatin };

const variants = {
  display: { face: serifMedium, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  headline: { face: serifMedium, fontSize: 22, lineHeight: 28 },
  rowTitle: { face: serifMedium, fontSize: 18, lineHeight: 24 },
  quotation: { face: serif, fontSize: 21, lineHeight: 31 },
  article: { face: serif, fontSize: 17, lineHeight: 28 },
  articleBold: { face: serifBold, fontSize: 17, lineHeight: 28 },
  title: { face: sansBold, fontSize: 17, lineHeight: 22 },
  body: { face: sans, fontSize: 15, lineHeight: 22 },
  bodyStrong: { face: sansMedium, fontSize: 15, lineHeight: 22 },
  // Safari zooms the page into any field whose text is smaller.
  input: { face: sans, fontSize: 16, lineHeight: 22 },
  supporting: { face: sans, fontSize: 13, lineHeight: 18 },
  label: { face: sansBold, fontSize: 13, lineHeight: 16 },
  button: { face: sansBold, fontSize: 15, lineHeight: 20 },
  caption: { face: sansMedium, fontSize: 12, lineHeight: 15 },
  capitals: { face: sansBold, fontSize: 11, lineHeight: 14, letterSpacing: 1.1, textTransform: 'uppercase' },
  time: { face: mono, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle & { face: Face }>;

export type TextVariant = keyof typeof variants;

// Arabic, Devanagari and Vietnamese stack marks that a tighter line would clip.
const SYSTEM_LINE_RATIO = 1.45;

export function isRightToLeft(language: string): boolean {
  return toLanguage(language) === 'ar';
}

/** A variant's type, in the system font where ours cannot write the given BCP-47 language. */
export function textStyle(variant: TextVariant, languageTag?: string, scale = 1): TextStyle & { lineHeight: number } {
  const { face, ...measures } = variants[variant];
  const fontSize = Math.round(measures.fontSize * scale);
  const lineHeight = Math.round(measures.lineHeight * scale);
  const language = languageTag && toLanguage(languageTag);
  if (!language || !face.lacks.includes(language))
    return { ...measures, fontSize, lineHeight, fontFamily: face.family };
  return {
    fontSize,
    fontWeight: face.weight,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * SYSTEM_LINE_RATIO)),
    ...(isRightToLeft(language) && { writingDirection: 'rtl', textAlign: 'right' }),
  };
}
