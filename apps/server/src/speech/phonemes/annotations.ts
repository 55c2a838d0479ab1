import type { SpokenRun } from '../../narration/utterance';

// Unicode reserves these three characters for annotations within a program. Narration removes an author's own.
const annotation = /\ufff9([^\ufff9-\ufffb]*)\ufffa([^\ufff9-\ufffb]*)\ufffb/g;

/** A run's text with its phonemes attached, so that they travel to an engine as part of the text. */
export function annotate({ text, phonemes }: SpokenRun): string {
  return phonemes ? `\ufff9${text}\ufffa${phonemes}\ufffb` : text;
}

/** Replaces each annotated word by what makes one engine say it so. */
export function replaceAnnotated(text: string, spell: (word: string, phonemes: string) => string): string {
  return text.replace(annotation, (_, word: string, phonemes: string) => spell(word, phonemes));
}
