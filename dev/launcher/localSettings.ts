import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseSettings, type Settings, SetupError } from '../../apps/server/src/platform/settings';
import { CHECKOUT_PATH, MANAGE_PATH, SIGN_IN_CLIENT_ID, SIGN_IN_PATH } from '../standIns/addresses';
import { localNetworkAddress } from './network';

/** The server's settings, pointed at the stand-ins. Others, such as MODELS_DIR, come from the environment. */
export function localSettings(environment: NodeJS.ProcessEnv, { phone }: { phone: boolean }): Settings {
  const given = (name: string): string | undefined => environment[name]?.trim() || undefined;
  const PORT = given('PORT') ?? '4700';
  const DATA_DIR = given('DATA_DIR') ?? '.data';
  const loopbackUrl = `http://127.0.0.1:${PORT}`;
  if (!URL.canParse(loopbackUrl)) throw new SetupError(`PORT must be a number from 1 to 65535, not "${PORT}".`);
  const PUBLIC_URL =
    given('PUBLIC_URL')?.replace(/\/+$/, '') ?? (phone ? `http://${localNetworkAddress()}:${PORT}` : loopbackUrl);

  return parseSettings({
    ...environment,
    ROLE: 'all',
    HOST: phone ? (given('HOST') ?? '0.0.0.0') : '127.0.0.1',
    PORT,
    PUBLIC_URL,
    WEB_APP_URL: given('WEB_APP_URL') ?? `http://localhost:${PORT}`,
    DATA_DIR,
    LOG_LEVEL: given('LOG_LEVEL') ?? 'error',
    FETCH_ALLOW: phone ? `127.0.0.1:${PORT}` : '127.0.0.0/8 ::1/128',
    SIGNING_SECRET: lastingSecret(DATA_DIR),
    GOOGLE_CLIENT_IDS: SIGN_IN_CLIENT_ID,
    GOOGLE_ISSUERS: PUBLIC_URL + SIGN_IN_PATH,
    GOOGLE_KEYS_URL: `${loopbackUrl}${SIGN_IN_PATH}/keys`,
    CHECKOUT_URL: PUBLIC_URL + CHECKOUT_PATH,
    MANAGE_URL: PUBLIC_URL + MANAGE_PATH,
    BILLING_SECRET: newSecret(),
    PRICE_PREMIUM: given('PRICE_PREMIUM') ?? '€4.99',
    PRICE_PLUS: given('PRICE_PLUS') ?? '€9.99',
    PRICE_UNLIMITED: given('PRICE_UNLIMITED') ?? '€14.99',
  });
}

function newSecret(): string {
  return randomBytes(32).toString('hex');
}

/** Kept with the data, so that signed addresses outlast a restart. */
function lastingSecret(dataDir: string): string {
  const file = join(dataDir, 'signing-secret');
  try {
    mkdirSync(dataDir, { recursive: true });
    if (!existsSync(file)) writeFileSync(file, newSecret(), { mode: 0o600 });
    return readFileSync(file, 'utf8');
  } catch (error) {
    throw new SetupError(`DATA_DIR must be a folder that can be written to. ${(error as Error).message}`);
  }
}
