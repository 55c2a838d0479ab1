import type { Syllable } from '../../phonemes/chinese';

function table(pairs: string): Record<string, string> {
  return Object.fromEntries(pairs.split(/\s+/).map((pair) => pair.split(':') as [string, string]));
}

const initials = table('b:p p:pʰ d:t t:tʰ g:k k:kʰ h:x j:ʨ q:ʨʰ x:ɕ zh:ꭧ ch:ꭧʰ sh:ʂ r:ɻ z:ʦ c:ʦʰ y: w:');

const finals = table(`e:ɤ o:wo ao:au en:ən ang:aŋ eng:əŋ ong:ʊŋ er:ɚ
  ia:ja ie:je io:jɔ iao:jau iu:jou iou:jou ian:jɛn iang:jaŋ ing:iŋ iong:jʊŋ
  ua:wa uo:wo uai:wai ui:wei uei:wei uan:wan un:wən uen:wən uang:waŋ ueng:wəŋ
  v:y ve:ɥe van:ɥɛn vn:yn`);

const toneArrows = ['', '→', '↗', '↓', '↘', ''];

/** Undoes pinyin's spelling rules: "yan" is -ian, "wu" is -u, and the u of "ju" is ü. */
function fullFinal({ initial, final }: Syllable): string {
  if (/^[jqxy]u/.test(initial + final)) return `v${final.slice(1)}`;
  if (initial === 'y') return final.replace(/^i?/, 'i');
  if (initial === 'w') return final.replace(/^u?/, 'u');
  if (final === 'i' && /^[zcsr]/.test(initial)) return 'ɨ';
  return final;
}

/** A Mandarin syllable in the symbols that Kokoro learnt from: IPA with an arrow for the tone after the vowel. */
export function syllableSounds(syllable: Syllable): string {
  const { initial, tone } = syllable;
  const final = fullFinal(syllable);
  return (initials[initial] ?? initial) + (finals[final] ?? final).replace(/(?=[nŋ]?$)/, toneArrows[tone] ?? '');
}
