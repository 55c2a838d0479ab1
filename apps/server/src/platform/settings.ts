import { availableParallelism, homedir, totalmem } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { allowedAddressSchema } from './addressRules';

const webUrl = z.url({ protocol: /^https?$/ });
const baseUrl = webUrl.transform((url) => url.replace(/\/+$/, ''));
const secret = z.string().min(32, 'must be at least 32 characters');
const count = z.coerce.number().int().positive();
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges');

/** A speech process that holds a high-quality voice comes near this, and is replaced past it. */
export const SPEECH_PROCESS_BYTES = 2 * 2 ** 30;

function affordableProcesses(): number {
  const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  return Math.max(1, Math.min(availableParallelism(), Math.round(memory / SPEECH_PROCESS_BYTES)));
}

const speechSettingsSchema = z.object({
  MODEL_HUB_URL: z.union([z.literal('off'), baseUrl]).default('https://huggingface.co'),
  MODELS_DIR: z.string().default(join(homedir(), '.cache', 'earmark', 'models')),
  SPEECH_PROCESSES: count.default(affordableProcesses),
});

const fieldsSchema = speechSettingsSchema.extend({
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(1).max(65535).default(4700),
  PUBLIC_URL: baseUrl,
  WEB_APP_URL: webUrl.optional(),
  SIGNING_SECRET: secret,
  TRUSTED_PROXIES: list.pipe(z.array(network)).default([]),
  REQUESTS_PER_MINUTE: count.default(1200),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  FETCH_ALLOW: list.pipe(z.array(allowedAddressSchema)).default([]),

  GOOGLE_CLIENT_IDS: list.pipe(z.array(z.string()).min(1)),
  GOOGLE_ISSUERS: list.default(['https://accounts.google.com', 'accounts.google.com']),
  GOOGLE_KEYS_URL: webUrl.default('https://www.googleapis.com/oauth2/v3/certs'),

  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  S3_ENDPOINT: webUrl.optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),

  CHECKOUT_URL: webUrl.optional(),
  MANAGE_URL: webUrl.optional(),
  BILLING_SECRET: secret.optional(),
  PRICE_PREMIUM: z.string().optional(),
  PRICE_PLUS: z.string().optional(),
  PRICE_UNLIMITED: z.string().optional(),
});

export type SpeechSettings = z.infer<typeof speechSettingsSchema>;
export type Settings = z.infer<typeof fieldsSchema>;

const setTogether: (keyof Settings)[][] = [
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['CHECKOUT_URL', 'MANAGE_URL', 'BILLING_SECRET'],
  ['PRICE_PREMIUM', 'PRICE_PLUS', 'PRICE_UNLIMITED'],
];

const settingsSchema = fieldsSchema.superRefine((settings, context) => {
  function demand(names: (keyof Settings)[], reason: string): void {
    for (const name of names) {
      if (!settings[name]) context.addIssue({ code: 'custom', path: [name], message: `is required with ${reason}` });
    }
  }
  for (const names of setTogether) {
    const given = names.find((name) => settings[name]);
    if (given) demand(names, given);
  }
  if (settings.ROLE !== 'all') demand(['DATABASE_URL', 'S3_ENDPOINT'], `ROLE=${settings.ROLE}`);
});

type Environment = Record<string, string | undefined>;

/** A mistake of the operator's, shown without a stack trace. */
export class SetupError extends Error {}

function parse<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const given = Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const result = schema.safeParse(Object.fromEntries(given), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new SetupError(['Invalid settings:', ...faults].join('\n'));
}

export function parseSettings(environment: Environment): Settings {
  return parse(settingsSchema, environment);
}

export function parseSpeechSettings(environment: Environment): SpeechSettings {
  return parse(speechSettingsSchema, environment);
}
