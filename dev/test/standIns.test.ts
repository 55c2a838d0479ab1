import { createHash } from 'node:crypto';
import { decodeJwt } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { connect, createListener, newEmail } from '../../test/support/listener';
import { runLauncher } from '../../test/support/serverProcess';
import { answerOf, signInUrl, submit } from './browser';
import { offlineSettings } from './offlineSettings';

const launcher = await runLauncher(['--api-only'], await offlineSettings());
afterAll(() => launcher.stop());
const origin = launcher.url;
const visitor = connect(origin);

describe('the sign-in stand-in', () => {
  test("gives the web an ID token that opens the test login's account", async () => {
    const { account } = await createListener(origin);
    const answer = answerOf(await submit(signInUrl(origin), { email: ` ${account.email.toUpperCase()} ` }));
    expect(answer.state).toBe('the state');
    expect(decodeJwt(answer.id_token).nonce).toBe('the nonce');
    expect(await visitor.post('/auth/google', { idToken: answer.id_token })).toMatchObject({ account });
  });

  test('gives a phone a code that works once, and only with its verifier', async () => {
    const { token_endpoint } = await visitor.get('/dev/google/.well-known/openid-configuration');
    const redirect_uri = 'app.earmark.listen:/oauthredirect';
    const code_challenge = createHash('sha256').update('the verifier').digest('base64url');
    const page = signInUrl(origin, {
      response_type: 'code',
      redirect_uri,
      code_challenge,
      code_challenge_method: 'S256',
    });
    const email = newEmail();
    const newCode = async () => answerOf(await submit(page, { email })).code;
    const exchange = async (code, code_verifier) =>
      (await submit(token_endpoint, { code, code_verifier, redirect_uri })).json();

    const code = await newCode();
    const { id_token: idToken } = await exchange(code, 'the verifier');
    expect(await visitor.post('/auth/google', { idToken })).toMatchObject({ account: { email } });
    expect(await exchange(code, 'the verifier')).toEqual({ error: 'invalid_grant' });
    expect(await exchange(await newCode(), 'another')).toEqual({ error: 'invalid_grant' });
  });

  test('can refuse', async () => {
    const response = await submit(signInUrl(origin), { email: '', refuse: 'yes' });
    expect(answerOf(response)).toEqual({ error: 'access_denied', state: 'the state' });
  });

  test('asks again after a mistyped address, which stays text', async () => {
    const page = await (await submit(signInUrl(origin), { email: '"><b>me' })).text();
    expect(page).toContain('Enter an address such as');
    expect(page).not.toContain('<b>');
  });

  test('leads back only to the app', async () => {
    const response = await submit(signInUrl(origin, { redirect_uri: 'https://elsewhere.example/' }), {
      email: newEmail(),
    });
    expect(await response.text()).toContain('redirect_uri must lead back to the app');
  });
});

describe('the test login', () => {
  test('sets the tier and the seconds used, and keeps them until told otherwise', async () => {
    const { email } = await createListener(origin, { tier: 'plus', secondsUsed: 1680 });
    const { api } = await createListener(origin, { email });
    expect(await api.get('/entitlement')).toMatchObject({ tier: 'plus', status: 'active' });
    expect(await api.get('/usage')).toMatchObject({ secondsSynthesized: 1680 });

    await createListener(origin, { email, tier: 'free' });
    expect(await api.get('/entitlement')).toMatchObject({ tier: 'free' });
  });
});

describe('the checkout stand-in', () => {
  async function choose({ api }, page, choice) {
    const returnUrl = 'earmark://subscription';
    const { url } = await api.post(`/billing/${page}`, { tier: 'premium', returnUrl });
    expect(await (await fetch(url)).text()).toContain(`value="${choice}"`);
    expect((await submit(url, { choice })).headers.get('location')).toBe(returnUrl);
    return api.get('/entitlement');
  }

  test.each([
    ['confirm', 'premium', 'trialing'],
    ['decline', 'free', 'none'],
  ])('on "%s" leaves the listener on %s (%s)', async (choice, tier, status) => {
    expect(await choose(await createListener(origin), 'checkout', choice)).toMatchObject({ tier, status });
  });

  test.each([
    ['Switch to Unlimited', 'unlimited', 'trialing'],
    ['Cancel subscription', 'premium', 'cancelled'],
    ['Take the next payment', 'premium', 'active'],
    ['Fail the next payment', 'free', 'none'],
    ['back', 'premium', 'trialing'],
  ])('on "%s" during a trial leaves the listener on %s (%s)', async (choice, tier, status) => {
    const listener = await createListener(origin);
    await choose(listener, 'checkout', 'confirm');
    expect(await choose(listener, 'manage', choice)).toMatchObject({ tier, status });
  });

  test('leaves a subscriber past due after a failed renewal', async () => {
    const listener = await createListener(origin, { tier: 'plus' });
    expect(await choose(listener, 'manage', 'Fail the next payment')).toMatchObject({
      tier: 'plus',
      status: 'past_due',
    });
  });
});

test('the mail catcher prints a sign-in code that works', async () => {
  const { email } = await createListener(origin);
  await visitor.post('/auth/code', { email });
  const printedCode = () =>
    launcher
      .output()
      .split(`Mail to ${email}`)[1]
      ?.match(/\d{4} ?\d{4}/)?.[0];
  await expect.poll(printedCode).toBeDefined();
  expect(await visitor.post('/auth/code/verify', { email, code: printedCode() })).toMatchObject({ account: { email } });
});

describe('the sample articles', () => {
  test.each([
    ['short', 'en'],
    ['long', 'en'],
    ['german', 'de'],
    ['arabic', 'ar'],
    ['japanese', 'ja'],
  ])('"%s" is read as %s, without its furniture', async (name, language) => {
    const url = `${origin}/samples/${name}`;
    expect(launcher.output()).toContain(url);
    // With no minutes left, the page is read but not spoken.
    const article = await (await createListener(origin, { secondsUsed: 1800 })).save(url);
    expect(article).toMatchObject({ language, siteName: 'Earmark Samples', errorCode: 'QUOTA_EXCEEDED' });
    expect(article.text).not.toMatch(/never read aloud|Earmark Samples/);
  });

  test('"swahili" shows an unsupported language', async () => {
    const article = await (await createListener(origin)).save(`${origin}/samples/swahili`);
    expect(article.error).toBe('Language not supported yet');
  });
});
