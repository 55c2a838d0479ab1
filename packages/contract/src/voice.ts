import { z } from 'zod';
import { languageSchema } from './languages';

export const genderSchema = z.enum(['female', 'male']);
export type Gender = z.infer<typeof genderSchema>;

/** The best first. An accented voice is a neural one that learnt other languages, and a basic one is eSpeak's. */
export const fluencySchema = z.enum(['native', 'accented', 'basic']);
export type Fluency = z.infer<typeof fluencySchema>;

/** It follows from the id, since audio outlasts the offer of its voice. */
export function fluencyOf(voiceId: string): Fluency {
  if (voiceId.startsWith('espeak-')) return 'basic';
  return voiceId.startsWith('accented-') ? 'accented' : 'native';
}

/** Whether a voice is more fluent than every other that has finished an article. It then costs no minutes. */
export function improvesOn(voiceId: string, audios: { voiceId: string; complete: boolean }[]): boolean {
  const rankOf = (id: string): number => fluencySchema.options.indexOf(fluencyOf(id));
  const others = audios.filter((audio) => audio.complete && audio.voiceId !== voiceId);
  return others.length > 0 && others.every((other) => rankOf(voiceId) < rankOf(other.voiceId));
}

/** What a voice has already spoken of an article is paid for. */
export function minutesToFinish(wholeMinutes: number, spokenSec = 0): number {
  return Math.max(1, wholeMinutes - Math.floor(spokenSec / 60));
}

export const voiceDetailsSchema = z.object({
  id: z.string().describe('Begins with "accented-" or "espeak-" for a voice that stands in for a native one'),
  language: languageSchema,
  name: z.string(),
  accent: z.string().nullable(),
  region: z.string().optional().describe('Where the speaker is from, if that is recorded'),
  gender: genderSchema,
  quality: z.enum(['standard', 'high']),
  premium: z.boolean().describe("False only for a language's standard female and male voice"),
  engine: z.enum(['piper', 'kokoro', 'supertonic', 'espeak']),
  licence: z.string(),
  credit: z.string(),
});
export type VoiceDetails = z.infer<typeof voiceDetailsSchema>;

export const voiceSchema = voiceDetailsSchema.extend({
  locked: z.boolean(),
  chosen: z.boolean().describe("Whether it reads this account's new articles in its language"),
  previewUrl: z.string().describe('A signed address of a short MP3 sample, which costs no minutes'),
});
export type Voice = z.infer<typeof voiceSchema>;

export const voiceListSchema = z.object({ voices: z.array(voiceSchema) });

export const voiceChoiceSchema = z.object({ voiceId: z.string().regex(/^[\w.-]{1,100}$/) });

export const MOST_REVOICED = 100;

export const revoicingQuerySchema = z.object({ articleIds: z.array(z.uuid()).max(MOST_REVOICED) });

export const revoicingSchema = z.object({
  orders: z.array(voiceChoiceSchema.extend({ articleId: z.uuid() })).max(MOST_REVOICED),
});
export type Revoicing = z.infer<typeof revoicingSchema>;

export const revoicingQuoteSchema = revoicingSchema.extend({
  minutes: z.int().describe('What the orders would reserve'),
  unaffordable: z.int().describe('How many articles are left out for lack of minutes'),
});
export type RevoicingQuote = z.infer<typeof revoicingQuoteSchema>;
