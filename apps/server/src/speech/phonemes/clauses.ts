/** The models know six marks. Brackets, dashes and the marks of other scripts become the nearest one. */
const marksAlike = {
  '.': '.।。．',
  '!': '!！',
  '?': '?？؟',
  ':': ':：',
  ';': ';；؛·—–',
};

const closers = String.raw`[.!?…\p{Pe}\p{Pf}\p{Pi}"']*`;
const ends = [
  String.raw`[,;:!?…·،؛؟)](?=${closers}(?:\s|$))|[,;…،](?=\p{L})|[:!?](?=\p{sc=Han})`,
  // Within a text, a full stop after a digit or a short capitalised word belongs to an ordinal or an abbreviation.
  String.raw`\.(?=${closers}\s*$)|(?<=[\p{L}\p{M}]{4}|\s\p{Ll}{2,3})\.(?=${closers}\s+[^\s\p{Ll}])|\.{3}`,
  String.raw`[।。．！？：；，、（）—]|–(?=\s)|(?<=\s)\(`,
];
const clauseEnd = new RegExp(String.raw`(${ends.join('|')})[.!?…\p{Pe}\p{Pf}"]*`, 'u');

function plainMark(mark: string): string {
  return mark && (Object.entries(marksAlike).find(([, alike]) => alike.includes(mark))?.[0] ?? ',');
}

/** Transcribes a text clause by clause and puts back its punctuation, which gives a model its pauses and intonation. */
export async function transcribeClauses(
  text: string,
  transcribe: (words: string) => string | Promise<string>,
): Promise<string> {
  const parts = text.replace(/[)）](?=\p{Term})/gu, '').split(clauseEnd);
  const clauses: string[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [words = '', mark = ''] = parts.slice(index, index + 2);
    const sounds = words.trim() && (await transcribe(words)).trim();
    if (sounds) clauses.push(sounds + plainMark(mark));
  }
  return clauses.join(' ');
}
