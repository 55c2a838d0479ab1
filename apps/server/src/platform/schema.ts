import {
  NORMAL_SPEED,
  type ArticleState,
  type ErrorCode,
  type Gender,
  type Language,
  type Obstacle,
  type PaidTier,
  type SaveSource,
  type SubscriptionEvent,
  type TextBlock,
  type ThemeChoice,
  type VoiceDetails,
} from '@earmark/contract';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
const zoned = { withTimezone: true } as const;
const cascade = { onDelete: 'cascade' } as const;

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Cleared when deletion starts, so that signing in again makes a new account. */
    googleSub: text('google_sub').unique(),
    email: text('email').notNull(),
    emailVerified: boolean('email_verified').notNull(),
    theme: text('theme').$type<ThemeChoice>().notNull().default('system'),
    defaultSpeed: numeric('default_speed', { precision: 3, scale: 2, mode: 'number' }).notNull().default(NORMAL_SPEED),
    autoDownloadWifi: boolean('auto_download_wifi').notNull().default(false),
    voiceGender: text('voice_gender').$type<Gender>().notNull().default('female'),
    voiceChoices: jsonb('voice_choices')
      .$type<Record<string, Pick<VoiceDetails, 'id' | 'gender'>>>()
      .notNull()
      .default({}),
    /** Counts the changes to this account's articles. */
    revision: integer('revision').notNull().default(0),
    /** A random number for each recent revision, the latest first. A restored backup counts again with other ones. */
    revisionMarks: integer('revision_marks').array().notNull().default([]),
    /** Whether the same person had the trial on an account that they deleted. */
    hadEarlierTrial: boolean('had_earlier_trial').notNull().default(false),
    /** When its last turn in the speech backlog began, in seconds since 1970. */
    servedAtSec: doublePrecision('served_at_sec').notNull().default(0),
    /** When its listening will have used up what was spoken for it ahead of others. */
    priorityUntilSec: doublePrecision('priority_until_sec').notNull().default(0),
    createdAt: timestamp('created_at', zoned).notNull().defaultNow(),
    deletedAt: timestamp('deleted_at', zoned),
  },
  (table) => [index().on(table.email)],
);

const owner = {
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, cascade),
};

export const sessions = pgTable(
  'sessions',
  { tokenHash: text('token_hash').primaryKey(), ...owner, expiresAt: timestamp('expires_at', zoned).notNull() },
  (table) => [index().on(table.userId)],
);

/** The sessions of deleted accounts, kept to tell their devices so. */
export const orphanedSessions = pgTable('orphaned_sessions', {
  tokenHash: text('token_hash').primaryKey(),
  expiresAt: timestamp('expires_at', zoned).notNull(),
});

/** What a deleted account had spent, under a keyed hash of its Google subject. */
export const formerAccounts = pgTable('former_accounts', {
  subjectHash: text('subject_hash').primaryKey(),
  hadTrial: boolean('had_trial').notNull(),
  periodStart: timestamp('period_start', zoned).notNull(),
  secondsSynthesized: integer('seconds_synthesized').notNull(),
  expiresAt: timestamp('expires_at', zoned).notNull(),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    ...owner,
    codeHash: text('code_hash').notNull(),
    triesLeft: integer('tries_left').notNull(),
    createdAt: timestamp('created_at', zoned).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The checkout provider's latest word. The entitlement follows from it and the clock. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    ...owner,
    tier: text('tier').$type<PaidTier>().notNull(),
    status: text('status').$type<SubscriptionEvent['status']>().notNull(),
    periodStart: timestamp('period_start', zoned).notNull(),
    periodEnd: timestamp('period_end', zoned).notNull(),
    /** The end of the account's one trial, kept for good. */
    trialEndsAt: timestamp('trial_ends_at', zoned),
    eventId: text('event_id').notNull(),
    occurredAt: timestamp('occurred_at', zoned).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const usage = pgTable(
  'usage',
  {
    ...owner,
    periodStart: timestamp('period_start', zoned).notNull(),
    secondsSynthesized: integer('seconds_synthesized').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.periodStart] })],
);

export const articles = pgTable(
  'articles',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    ...owner,
    url: text('url').notNull(),
    canonicalUrl: text('canonical_url').notNull(),
    title: text('title').notNull(),
    siteName: text('site_name'),
    author: text('author'),
    language: text('language').$type<Language | 'und'>().notNull().default('und'),
    wordCount: integer('word_count').notNull().default(0),
    state: text('state').$type<ArticleState>().notNull().default('queued'),
    errorCode: text('error_code').$type<ErrorCode>(),
    obstacle: jsonb('obstacle').$type<Obstacle>(),
    favourite: boolean('favourite').notNull().default(false),
    source: text('source').$type<SaveSource>().notNull(),
    audioId: uuid('audio_id'),
    mergedInto: uuid('merged_into'),
    /** The account's revision at this row's last change, and at its last save. */
    revision: integer('revision').notNull(),
    savedRevision: integer('saved_revision').notNull(),
    createdAt: timestamp('created_at', zoned).notNull(),
    updatedAt: timestamp('updated_at', zoned).notNull(),
    savedAt: timestamp('saved_at', zoned).notNull(),
    deletedAt: timestamp('deleted_at', zoned),
  },
  (table) => [index().on(table.userId, table.revision), index().on(table.userId, table.savedRevision)],
);

const ofArticle = {
  articleId: uuid('article_id')
    .notNull()
    .references(() => articles.id, cascade),
};

/** The large parts of an article, which listing the playlist never reads. */
export const articleTexts = pgTable(
  'article_texts',
  {
    ...ofArticle,
    postedHtml: text('posted_html'),
    blocks: jsonb('blocks').$type<TextBlock[]>().notNull().default([]),
    ssml: text('ssml').notNull().default(''),
  },
  (table) => [primaryKey({ columns: [table.articleId] })],
);

/** Every address known to lead to an article. */
export const articleAddresses = pgTable(
  'article_addresses',
  { ...owner, addressKey: text('address_key').notNull(), ...ofArticle },
  (table) => [primaryKey({ columns: [table.userId, table.addressKey] }), index().on(table.articleId)],
);

export const workers = pgTable('workers', {
  id: uuid('id').primaryKey(),
  voiceIds: text('voice_ids').array().notNull(),
  seenAt: timestamp('seen_at', zoned).notNull(),
});

/** What the workers can speak, published for API processes, which hold no models. */
export const voices = pgTable('voices', {
  id: text('id').primaryKey(),
  language: text('language').notNull(),
  rank: integer('rank').notNull(),
  details: jsonb('details').$type<VoiceDetails>().notNull(),
  preview: bytes('preview'),
});

export const audios = pgTable(
  'audios',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    ...owner,
    ...ofArticle,
    voiceId: text('voice_id').notNull(),
    /** The audio that the article returns to if this one fails. */
    replacesId: uuid('replaces_id'),
    sentenceCount: integer('sentence_count').notNull().default(0),
    spokenCount: integer('spoken_count').notNull().default(0),
    /** Speaking goes on from here: where it was ordered, or where its listener last reported. */
    fromSentence: integer('from_sentence').notNull().default(0),
    reportedSpeed: doublePrecision('reported_speed'),
    reportedAt: timestamp('reported_at', zoned),
    /** When the backlog may next speak of it. Null before its opening, and once it is left or complete. */
    backlogFrom: timestamp('backlog_from', zoned),
    /** Faults since a sentence was last kept. */
    setbacks: integer('setbacks').notNull().default(0),
    /** Whether a stream can start at the top. */
    playable: boolean('playable').notNull().default(false),
    /** The finished file; null while it is being spoken. */
    storagePath: text('storage_path'),
    durationSec: doublePrecision('duration_sec').notNull().default(0),
    expectedSec: doublePrecision('expected_sec').notNull(),
    bytes: integer('bytes').notNull().default(0),
    reloadSec: integer('reload_sec').notNull().default(0),
    pace: doublePrecision('pace'),
    chargedSec: integer('charged_sec').notNull(),
    /** Null for an audio that costs no minutes. */
    chargedPeriod: timestamp('charged_period', zoned),
    createdAt: timestamp('created_at', zoned).notNull(),
  },
  (table) => [unique().on(table.articleId, table.voiceId), index().on(table.userId), index().on(table.backlogFrom)],
);

const ofSentence = {
  audioId: uuid('audio_id')
    .notNull()
    .references(() => audios.id, cascade),
  sentence: integer('sentence').notNull(),
};

/** The clip of each sentence that is spoken, with its pause. The finished file is these end to end. */
export const spokenSentences = pgTable(
  'spoken_sentences',
  {
    ...ofSentence,
    /** Names the clip's own file, which lasts until the audio is complete. */
    runId: uuid('run_id'),
    bytes: integer('bytes').notNull(),
    lengthSec: doublePrecision('length_sec').notNull(),
    speechFromSec: doublePrecision('speech_from_sec').notNull(),
    speechToSec: doublePrecision('speech_to_sec').notNull(),
  },
  (table) => [primaryKey({ columns: [table.audioId, table.sentence] })],
);

/** The sentences that are being spoken now. Only the run that has the claim can store one. */
export const sentenceClaims = pgTable(
  'sentence_claims',
  {
    ...ofSentence,
    runId: uuid('run_id').notNull(),
    jobId: uuid('job_id').notNull(),
    /** When it is needed, in seconds since 1970. */
    dueSec: doublePrecision('due_sec').notNull(),
  },
  (table) => [primaryKey({ columns: [table.audioId, table.sentence] })],
);

export type UserRow = typeof users.$inferSelect;
export type SubscriptionRow = typeof subscriptions.$inferSelect;
export type ArticleRow = typeof articles.$inferSelect;
export type AudioRow = typeof audios.$inferSelect;
export type SentenceRow = typeof spokenSentences.$inferSelect;
