export const lightColors = {
  paper: '#FBF7EF',
  paperRaised: '#FFFDF8',
  paperInset: '#F2EBDD',
  ink: '#231C14',
  inkSoft: '#574D40',
  inkFaint: '#6C6152',
  /** Text and icons on solid fills. */
  inkInverse: '#FFFAF1',
  accent: '#9A4A1B',
  accentWash: '#F8E5CF',
  /** Behind the sentence being spoken. */
  highlight: '#F7DCB2',
  positive: '#3D6633',
  positiveWash: '#E4EDD8',
  caution: '#77560A',
  cautionWash: '#F9ECC4',
  critical: '#A82F2B',
  criticalWash: '#FAE2DC',
  /** The edge of a control. */
  outline: '#877A67',
  /** Decorative only: too faint to be a control's sole edge. */
  hairline: '#E5DCCA',
  scrim: '#231C1452',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  paper: '#181410',
  paperRaised: '#231E18',
  paperInset: '#2F2820',
  ink: '#F3EBDD',
  inkSoft: '#C6BAA7',
  inkFaint: '#AB9F8C',
  inkInverse: '#1D150C',
  accent: '#E8A468',
  accentWash: '#3F2B19',
  highlight: '#70471F',
  positive: '#9CC288',
  positiveWash: '#24301D',
  caution: '#E3C26E',
  cautionWash: '#382E13',
  critical: '#F2948A',
  criticalWash: '#42211D',
  outline: '#8D806D',
  hairline: '#3A3228',
  scrim: '#00000099',
};

/** A meaning, as a text colour and the wash behind it. */
export const tones = {
  neutral: { text: 'inkSoft', wash: 'paperInset' },
  accent: { text: 'accent', wash: 'accentWash' },
  positive: { text: 'positive', wash: 'positiveWash' },
  caution: { text: 'caution', wash: 'cautionWash' },
  critical: { text: 'critical', wash: 'criticalWash' },
} as const satisfies Record<string, { text: ColorName; wash: ColorName }>;

export type Tone = keyof typeof tones;
