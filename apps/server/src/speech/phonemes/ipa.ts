import { loadEspeak } from './espeak';

/** The models know six marks. Those of other scripts, and dashes, become the nearest one. */
const nearestMarks: Record<string, string> = {
  '…': ',',
  '—': ';',
  '–': ';',
  '।': '.',
  '·': ';',
  '،': ',',
  '؛': ';',
  '؟': '?',
};

/** A mark before a space or the end, closing quotes and brackets aside; or a dash that sets off a phrase. */
const clauseEnd = /([.,;:!?…।·،؛؟](?=[.!?…\p{Pe}\p{Pf}\p{Pi}"']*(?:\s|$))|—|–(?=\s))[.!?…\p{Pe}\p{Pf}"]*/u;

/** The text in IPA, with the punctuation that eSpeak drops and that the models need for pauses and intonation. */
export async function toIpa(text: string, espeakVoice: string): Promise<string> {
  const espeak = await loadEspeak();
  const parts = text.split(clauseEnd);
  const clauses: string[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [words = '', mark = ''] = parts.slice(index, index + 2);
    const sounds = espeak.transcribe(words, espeakVoice);
    if (sounds) clauses.push(sounds + (nearestMarks[mark] ?? mark));
  }
  return clauses.join(' ');
}
