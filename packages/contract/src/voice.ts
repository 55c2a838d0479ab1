import { z } from 'zod';
import { languageSchema } from './languages';

export const genderSchema = z.enum(['female', 'male']);
export type Gender = z.infer<typeof genderSchema>;

export const voiceDetailsSchema = z.object({
  id: z.string(),
  language: languageSchema,
  name: z.string(),
  accent: z.string().nullable(),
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
