import { z } from 'zod';
import { MOST_LEAD_RELOADS } from './headStart';
import { clampSpeed } from './speed';
import { voiceChoiceSchema } from './voice';

export const audioSchema = z.object({
  id: z.uuid(),
  articleId: z.uuid(),
  voiceId: z.string(),
  complete: z.boolean(),
  durationSec: z.int().describe('Seconds prepared so far; the whole length once complete'),
  bytes: z.int(),
  streamUrl: z.string().nullable().describe('A signed HLS address; null until playback can start'),
  fileUrl: z.string().nullable().describe('A signed MP3 address; null until complete'),
  expectedSec: z.int().describe('The likely whole length; equal to durationSec once complete'),
  pace: z.number().nullable().describe('Seconds of audio made per second; null until measured and once complete'),
});
export type Audio = z.infer<typeof audioSchema>;

export const audioListSchema = z.object({ audios: z.array(audioSchema) });

/** The `block` of the sentences that speak the title. */
export const TITLE_BLOCK = -1;

/** A sentence's place: UTF-16 offsets into the text of one block. */
export const textPlaceSchema = z.object({ block: z.int(), from: z.int(), to: z.int() });
export type TextPlace = z.infer<typeof textPlaceSchema>;

export const timedSentenceSchema = textPlaceSchema.extend({ startSec: z.number(), endSec: z.number() });
export type TimedSentence = z.infer<typeof timedSentenceSchema>;

/** Every voice speaks an article as the same sentences, so an index carries over between voices. */
export const timedAudioSchema = audioSchema.extend({ sentences: z.array(timedSentenceSchema) });
export type TimedAudio = z.infer<typeof timedAudioSchema>;

export const MAX_WAIT_SEC = 5;

export const audioQuerySchema = z.object({
  sentencesFrom: z.coerce.number().int().min(0).max(1e6).default(0).describe('Leaves out this many leading sentences'),
  beyondSec: z.coerce
    .number()
    .optional()
    .describe(
      `Holds the answer up to ${MAX_WAIT_SEC} s, until the audio is complete, or playable and longer than this`,
    ),
});

const sentenceIndex = z.int().min(0).max(1e6);

export const audioOrderSchema = voiceChoiceSchema.extend({
  sentence: sentenceIndex.default(0).describe('Speaking begins at this sentence'),
  makeDefault: z.boolean().default(true).describe("Whether the voice also becomes its language's default"),
});
export type AudioOrder = z.infer<typeof audioOrderSchema>;

/** A listener who has not reported for this long no longer comes first. */
export const REPORT_LAPSE_SEC = 30;

export const listenerReportSchema = z.object({
  sentence: sentenceIndex,
  speed: z.number().overwrite(clampSpeed),
  leadReloads: z
    .int()
    .min(0)
    .max(MOST_LEAD_RELOADS)
    .optional()
    .describe("How many of the stream's target durations the player needs before it starts"),
});
export type ListenerReport = z.infer<typeof listenerReportSchema>;

export const soundSourceSchema = z.object({
  url: z.string().nullable().describe('The file, or a stream that begins at the sentence; null until there is sound'),
  startSec: z.number().describe('The second in it at which the sentence begins'),
  lengthsSec: z
    .array(z.number().nullable())
    .describe("For each of the article's sentences, the time until the next begins; null until it is spoken"),
  audio: audioSchema,
});
export type SoundSource = z.infer<typeof soundSourceSchema>;
