import { transcribeClauses } from './clauses';
import { loadEspeak } from './espeak';

export async function toIpa(text: string, espeakVoice: string): Promise<string> {
  const espeak = await loadEspeak();
  return transcribeClauses(text, (words) => espeak.transcribe(words, espeakVoice).replaceAll('_', ''));
}
