import { readFileSync } from 'node:fs';
import { expect, it, vi } from 'vitest';
import { parseSettings } from './settings';

const required = {
  PUBLIC_URL: 'https://earmark.example/',
  SIGNING_SECRET: 's'.repeat(32),
  GOOGLE_CLIENT_IDS: 'web, ios',
};

it('has safe defaults, and takes blank values as unset', () => {
  expect(parseSettings({ ...required, PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    PUBLIC_URL: 'https://earmark.example',
    GOOGLE_CLIENT_IDS: ['web', 'ios'],
    HOST: '127.0.0.1',
    PORT: 4700,
    FETCH_ALLOW: [],
    TRUSTED_PROXIES: [],
  });
});

it('starts no more speech processes than its memory can hold', () => {
  vi.spyOn(process, 'constrainedMemory').mockReturnValueOnce(2 ** 31);
  expect(parseSettings(required).SPEECH_PROCESSES).toBe(1);
});

it('names every missing setting at once', () => {
  expect(() => parseSettings({})).toThrow(
    /PUBLIC_URL: is required.*SIGNING_SECRET: is required.*GOOGLE_CLIENT_IDS: is required/s,
  );
});

it.each([
  [{ SIGNING_SECRET: 'short' }, 'SIGNING_SECRET: must be at least 32 characters'],
  [{ FETCH_ALLOW: 'everything' }, 'FETCH_ALLOW'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES: must be IP addresses or ranges'],
  [{ SMTP_URL: 'smtp://mail.example' }, 'MAIL_FROM: is required with SMTP_URL'],
  [{ ROLE: 'worker' }, 'DATABASE_URL: is required with ROLE=worker'],
])('names the fault in %j', (wrong, message) => {
  expect(() => parseSettings({ ...required, ...wrong })).toThrow(message);
});

it('accepts the example file, which names every setting', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
  const values = Object.fromEntries(
    [...example.matchAll(/^(?:# )?(\w+)=(.*)$/gm)].map(([, name, value]) => [name, value]),
  );
  const secrets = { SIGNING_SECRET: 's'.repeat(32), BILLING_SECRET: 'b'.repeat(32) };
  expect(Object.keys(parseSettings({ ...values, ...secrets })).sort()).toEqual(Object.keys(values).sort());
});
