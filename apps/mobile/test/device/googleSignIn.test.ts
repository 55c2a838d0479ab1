import { createHash } from 'node:crypto';
import { answer } from '../fakes/server';
import { pass, restart, server } from '../support/launch';

const mockBrowser = jest.fn();
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: mockBrowser }));
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.earmark.listen' } } }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_, text, { encoding }) => crypto.createHash('sha256').update(text).digest(encoding),
  };
});

describe('signing in with Google on a phone', () => {
  let app, signInWithGoogle;
  const asked = () => Object.fromEntries(new URL(mockBrowser.mock.lastCall[0]).searchParams);
  const browserReturns = (query) =>
    mockBrowser.mockImplementation(async (_, redirect) => ({ type: 'success', url: `${redirect}?${query(asked())}` }));

  beforeEach(async () => {
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
    server.routes['GET /.well-known/openid-configuration'] = () =>
      answer({ authorization_endpoint: 'https://google.test/authorize', token_endpoint: 'https://google.test/token' });
    server.routes['POST /token'] = () => answer({ access_token: 'access', id_token: 'signed by Google' });
    browserReturns(({ state }) => `code=one-time&state=${state}`);
    app = await restart();
    ({ signInWithGoogle } = require('../../src/account/googleSignIn'));
  });

  it('exchanges a code with PKCE, and the ID token for a session', async () => {
    await signInWithGoogle();

    const exchange = Object.fromEntries(new URLSearchParams(server.calls('POST /token')[0].body));
    const client = { client_id: 'ios-client', redirect_uri: 'app.earmark.listen:/oauthredirect' };
    expect(exchange).toMatchObject({ ...client, code: 'one-time', grant_type: 'authorization_code' });
    expect(asked()).toMatchObject({
      ...client,
      response_type: 'code',
      scope: 'openid email',
      code_challenge: createHash('sha256').update(exchange.code_verifier).digest('base64url'),
    });
    expect(server.calls('POST /auth/google')[0].body).toEqual({ idToken: 'signed by Google' });
    expect(app.isSignedIn()).toBe(true);
  });

  it.each([
    ['the browser is closed', () => mockBrowser.mockResolvedValue({ type: 'cancel' })],
    ['the listener refuses', () => browserReturns(({ state }) => `error=access_denied&state=${state}`)],
    ['the answer belongs to another request', () => browserReturns(() => 'code=one-time&state=other')],
    ['Google rejects the code', () => (server.routes['POST /token'] = () => answer({ error: 'invalid_grant' }, 400))],
  ])('fails when %s', async (_, arrange) => {
    arrange();
    await expect(signInWithGoogle()).rejects.toThrow(/sign you in|grant/);
    expect(server.calls('POST /auth/google')).toEqual([]);
  });

  it('gives up when Google does not answer, and works on the next try', async () => {
    server.reach = 'silent';
    const failure = expect(signInWithGoogle()).rejects.toThrow('Needs connection');
    await pass(8000);
    await failure;

    server.reach = 'answers';
    await signInWithGoogle();
    expect(app.isSignedIn()).toBe(true);
  });
});
