import { is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { startMailCatcher } from '../../../../dev/standIns/mailCatcher';
import { connect, newEmail } from '../../../../test/support/listener';
import { startSite } from '../../../../test/support/site';
import { forgetDeletedAccounts } from '../../src/accounts/accountDeletion';
import * as schema from '../../src/platform/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/platform/time';
import { saveUntilPlayable, startTestServer } from '../support/testServer';

vi.spyOn(console, 'log').mockReturnValue();
const [google, stranger] = await Promise.all([generateKeyPair('RS256'), generateKeyPair('RS256')]);
const listKeys = async (kid, { publicKey }) => JSON.stringify({ keys: [{ ...(await exportJWK(publicKey)), kid }] });
const usualKeys = await listKeys('usual', google);
const answerForKeys = vi.fn((response) => response.end(usualKeys));
const keyHost = await startSite();
afterAll(keyHost.close);
const mail = await startMailCatcher();
const server = await startTestServer({
  GOOGLE_KEYS_URL: keyHost.serve((_, response) => answerForKeys(response)),
  SMTP_URL: mail.url,
  MAIL_FROM: 'earmark@example.com',
});
const open = connect(server.origin);

async function signInWithGoogle(claims = {}, key = google.privateKey, kid = 'usual') {
  const email = newEmail();
  const valid = { iss: 'https://accounts.google.com', aud: 'ios-client', exp: Date.now() / 1000 + 600 };
  const idToken = await new SignJWT({ ...valid, sub: email, email, email_verified: true, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid })
    .sign(key);
  return open.post('/auth/google', { idToken });
}

async function dumpDatabase() {
  const tables = Object.values(schema).filter((table) => is(table, PgTable));
  return JSON.stringify(
    await Promise.all(tables.map(async (table) => (await server.platform.db.execute(sql`table ${table}`)).rows)),
  );
}

describe('signing in with Google', () => {
  it('gives one account per Google user, with a new session each time', async () => {
    const first = await signInWithGoogle({ sub: 'same' });
    const second = await signInWithGoogle({ sub: 'same', email: 'Renamed@Example.com' });

    expect(second.token).not.toBe(first.token);
    expect(await connect(server.origin, first.token).get('/account')).toMatchObject({
      id: second.account.id,
      email: 'renamed@example.com',
      theme: 'system',
      defaultSpeed: 1,
    });
  });

  it.each([
    ['from another issuer', { iss: 'https://example.com' }, undefined],
    ['for another app', { aud: 'other-client' }, undefined],
    ['that has expired', { exp: Date.now() / 1000 - 1 }, undefined],
    ['that never expires', { exp: undefined }, undefined],
    ['signed with another key', {}, stranger.privateKey],
  ])('refuses a token %s', async (_, claims, key) => {
    await expect(signInWithGoogle(claims, key)).rejects.toThrow(/401.*SIGN_IN_FAILED/);
  });
});

describe('a session', () => {
  it('is needed for every call on an account', async () => {
    await expect(open.get('/articles')).rejects.toThrow(/401.*UNAUTHORIZED/);
    await expect(connect(server.origin, 'made-up').get('/usage')).rejects.toThrow(/401.*UNAUTHORIZED/);
  });

  it('is stored only as a hash', async () => {
    const { token, account } = await signInWithGoogle();
    const stored = await dumpDatabase();
    expect(stored).toContain(account.id);
    expect(stored).not.toContain(token);
  });

  it('lasts while it is used, and expires after 90 idle days', async () => {
    const { api, account } = await server.listener();
    for (const days of [89, 89]) {
      server.advanceClock(days * DAY_MS);
      expect(await api.get('/account')).toEqual(account);
    }
    server.advanceClock(91 * DAY_MS);
    await expect(api.get('/account')).rejects.toThrow('401');
  });

  it('ends on sign-out, leaving other devices signed in', async () => {
    const phone = await server.listener();
    const desktop = await server.listener({ email: phone.email });
    await phone.api.delete('/auth/session');

    await expect(phone.api.get('/account')).rejects.toThrow('401');
    expect(await desktop.api.get('/account')).toEqual(phone.account);
  });
});

describe('preferences', () => {
  it('change one at a time, with the speed clamped and rounded', async () => {
    const { api } = await server.listener();
    await api.patch('/account', { theme: 'dark' });
    expect(await api.patch('/account', { defaultSpeed: 5 })).toMatchObject({ theme: 'dark', defaultSpeed: 3 });
    await api.patch('/account', { defaultSpeed: 1.374 });
    expect(await api.patch('/account', {})).toMatchObject({ defaultSpeed: 1.37, autoDownloadWifi: false });
  });

  it('name the field that is wrong', async () => {
    const { api } = await server.listener();
    await expect(api.patch('/account', { theme: 'sepia' })).rejects.toThrow(/400.*INVALID_REQUEST.*theme/);
  });
});

describe('sign-in codes', () => {
  const mailTo = (email) => mail.caught.filter(({ to }) => to === email);
  const redeem = (email, code) => open.post('/auth/code/verify', { email, code });

  async function askForCode(email) {
    const before = mailTo(email).length;
    await open.post('/auth/code', { email: ` ${email.toUpperCase()} ` });
    await expect.poll(() => mailTo(email)).toHaveLength(before + 1);
    return /\d{8}/.exec(mailTo(email).at(-1).text)[0];
  }

  it('open a session once, however they are spaced, and are stored only as a hash', async () => {
    const { email, account } = await server.listener();
    const code = await askForCode(email);
    expect(await dumpDatabase()).not.toContain(code);

    const { token } = await redeem(email, ` ${code.slice(0, 4)}-${code.slice(4)}\n`);
    expect(await connect(server.origin, token).get('/account')).toEqual(account);
    await expect(redeem(email, code)).rejects.toThrow('WRONG_CODE');
  });

  it.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i wrong tries at once, leave the right one %s', async (tries, status) => {
    const { email } = await server.listener();
    const code = await askForCode(email);
    await Promise.allSettled(Array.from({ length: tries }, () => redeem(email, '1')));
    expect(await Promise.allSettled([redeem(email, code)])).toMatchObject([{ status }]);
  });

  it('expire after ten minutes, or when a newer one is sent', async () => {
    const { email } = await server.listener();
    const [older, newer] = [await askForCode(email), await askForCode(email)];
    await expect(redeem(email, older)).rejects.toThrow('WRONG_CODE');
    server.advanceClock(10 * MINUTE_MS);
    await expect(redeem(email, newer)).rejects.toThrow('WRONG_CODE');
  });

  it('answer alike, but send nothing, for an unknown or unverified address or a sixth code in an hour', async () => {
    const unverified = (await signInWithGoogle({ email_verified: false })).account.email;
    const { email: eager } = await server.listener();
    for (let sent = 0; sent < 5; sent++) await askForCode(eager);
    const before = mail.caught.length;

    for (const email of [newEmail(), unverified, eager])
      expect(await open.post('/auth/code', { email })).toBeUndefined();
    await askForCode((await server.listener()).email);
    expect(mail.caught).toHaveLength(before + 1);

    server.advanceClock(HOUR_MS);
    expect(await redeem(eager, await askForCode(eager))).toHaveProperty('token');
  });
});

describe('deleting an account', () => {
  it('ends every session at once, then leaves no record or file of it and all of the others', async () => {
    const [leaving, staying] = [await server.listener({ tier: 'plus' }), await server.listener()];
    const desktop = await server.listener({ email: leaving.email });
    const { url } = server.site.publish();
    const [finished] = await Promise.all([leaving.save(url), staying.save(url)]);
    await open.post('/auth/code', { email: leaving.email });
    const growing = await saveUntilPlayable(leaving, server.site.publish({ words: 20_000 }).url);

    await leaving.api.delete('/account');

    await expect(desktop.api.get('/account')).rejects.toThrow(/401.*ACCOUNT_DELETED/);
    const traces = [leaving.account.id, leaving.email, finished.id, finished.audio.id, growing.id, growing.articleId];
    await expect.poll(dumpDatabase).not.toMatch(new RegExp(traces.join('|')));
    await expect.poll(() => server.filesOf(leaving)).toEqual([]);
    await expect.poll(() => server.filesOf(staying)).toHaveLength(1);
    expect((await server.listener({ email: leaving.email })).account.id).not.toBe(leaving.account.id);
  });

  it('tells its devices so until it is forgotten, within 30 days', async () => {
    const { db } = server.platform;
    const { api } = await server.listener();
    await api.delete('/account');
    for (const [days, code] of [
      [29, 'ACCOUNT_DELETED'],
      [0.95, 'UNAUTHORIZED'],
    ]) {
      server.advanceClock(days * DAY_MS);
      await forgetDeletedAccounts(db, server.clock());
      await expect(api.delete('/account')).rejects.toThrow(code);
    }
    expect(await db.$count(schema.formerAccounts)).toBe(0);
  });
});

describe("Google's keys", () => {
  // The server's copy of them ages by the real clock. Each test leaves it out of date for the next.
  const wait = (milliseconds) => vi.setSystemTime(Date.now() + milliseconds);
  afterEach(() => {
    answerForKeys.mockReset();
    wait(HOUR_MS);
  });
  afterAll(() => vi.useRealTimers());

  it('are fetched again for a token signed with a new one, after which the withdrawn one is refused', async () => {
    await signInWithGoogle();
    const rotated = await listKeys('rotated', stranger);
    answerForKeys.mockImplementation((response) => response.end(rotated));
    wait(MINUTE_MS);

    expect(await signInWithGoogle({}, stranger.privateKey, 'rotated')).toHaveProperty('token');
    await expect(signInWithGoogle()).rejects.toThrow(/401.*SIGN_IN_FAILED/);
  });

  it.each([
    ['a broken connection', (response) => response.destroy()],
    ['an error', (response) => response.writeHead(503).end()],
    ["a proxy's page", (response) => response.end('<html>')],
  ])('are remembered for a while behind %s, which then stops only new sign-ins', async (_, fault) => {
    await signInWithGoogle();
    answerForKeys.mockImplementation(fault);
    const { token, account } = await signInWithGoogle();

    wait(HOUR_MS);
    await expect(signInWithGoogle()).rejects.toThrow(/503.*SIGN_IN_UNAVAILABLE/);
    expect(await connect(server.origin, token).get('/account')).toEqual(account);

    answerForKeys.mockReset();
    expect(await signInWithGoogle()).toHaveProperty('token');
  });
});
