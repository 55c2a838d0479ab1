import { z } from 'zod';
import { audioSchema, textPlaceSchema } from './audio';
import { errorCodeSchema, obstacleSchema } from './errors';

export const articleStateSchema = z.enum(['queued', 'extracting', 'synthesizing', 'ready', 'failed']);
export type ArticleState = z.infer<typeof articleStateSchema>;

export const saveSourceSchema = z.enum(['share', 'manual', 'extension']);
export type SaveSource = z.infer<typeof saveSourceSchema>;

export const articleSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  url: z.string(),
  canonicalUrl: z.string(),
  title: z.string().describe('The address, until the page has been read'),
  siteName: z.string().nullable(),
  author: z.string().nullable().default(null),
  language: z.string().describe('BCP-47; "und" until the page has been read'),
  wordCount: z.int(),
  estMinutes: z.int(),
  state: articleStateSchema,
  error: z.string().nullable(),
  errorCode: errorCodeSchema.nullable(),
  obstacle: obstacleSchema.nullable().default(null),
  advice: z.string().nullable().default(null).describe('Shown under `error`: why it failed, and what helps'),
  favourite: z.boolean(),
  source: saveSourceSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  savedAt: z.iso.datetime().describe("The playlist's order, newest first"),
  deletedAt: z.iso.datetime().nullable(),
  mergedInto: z.uuid().nullable().describe('On a deleted item that proved to be a duplicate: the item that stays'),
  audio: audioSchema.nullable(),
});
export type Article = z.infer<typeof articleSchema>;

/** A part of an article that is not read: a code listing, a table, or its further pages. */
export const omissionSchema = z.enum(['code', 'table', 'pages']);
export type Omission = z.infer<typeof omissionSchema>;

export const textBlockSchema = z.object({
  kind: z.enum(['heading', 'paragraph', 'quote', 'item']),
  text: z.string(),
  bold: z.array(z.object({ from: z.int(), to: z.int() })).describe('Ordered UTF-16 ranges of the text'),
  omittedAfter: z.array(omissionSchema).optional().describe('What is left out between this block and the next'),
});
export type TextBlock = z.infer<typeof textBlockSchema>;

export const articleWithTextSchema = articleSchema.extend({
  text: z.string(),
  blocks: z.array(textBlockSchema),
  sentences: z.array(textPlaceSchema).describe("Every sentence, the title's first, whether it is spoken yet or not"),
  audios: z.array(audioSchema).describe('In every voice that it has been ordered in'),
  spokenVoiceIds: z.array(z.string()).describe('Voices whose audio is paid for, so choosing them costs nothing'),
});
export type ArticleWithText = z.infer<typeof articleWithTextSchema>;

export const articleChangesSchema = z.object({
  articles: z.array(articleSchema),
  cursor: z.string().describe('Pass it as `since` in the next call'),
  more: z.boolean().describe('True when the next call should follow at once'),
  afresh: z.boolean().default(false).describe('True when a listing of the whole playlist begins here'),
});
export type ArticleChanges = z.infer<typeof articleChangesSchema>;

/** The most HTML, fetched or posted, that is read from one page. */
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

export const saveRequestSchema = z.object({
  url: z.string().describe('A web address, or text that holds one'),
  source: saveSourceSchema.default('manual'),
  html: z.string().optional().describe('The open page, read in place of fetching the address'),
});
export type SaveRequest = z.infer<typeof saveRequestSchema>;

export const articlePatchSchema = z.object({ favourite: z.boolean() });
