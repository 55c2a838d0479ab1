import { transcribeClauses } from './clauses';
import { loadEspeak } from './espeak';
import type { Respelling } from './respelling';

export async function toIpa(
  text: string,
  espeakVoice: string,
  respell: Respelling = (sounds) => sounds,
): Promise<string> {
  const espeak = await loadEspeak();
  return transcribeClauses(text, (words) => respell(espeak.transcribe(words, espeakVoice)).replaceAll('_', ''));
}
