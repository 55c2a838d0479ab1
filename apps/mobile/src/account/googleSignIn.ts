import { Refusal } from '@earmark/contract';
import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, Prompt, type DiscoveryDocument } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { ANSWER_WITHIN_MS, api, apiAddress, Unreachable } from '../api';
import { googleClient } from '../services/googleClient';
import { beginSession } from './session';

const issuer = process.env.EXPO_PUBLIC_GOOGLE_ISSUER || 'https://accounts.google.com';

let endpoints: DiscoveryDocument | undefined;

// expo-auth-session's own calls would wait for ever.
function inTime<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Unreachable()), ANSWER_WITHIN_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Worth calling ahead of the tap: browsers block a window that opens long after it. */
export async function discoverGoogle(): Promise<DiscoveryDocument> {
  try {
    endpoints ??= await inTime(fetchDiscoveryAsync(issuer.startsWith('/') ? apiAddress(issuer) : issuer));
    return endpoints;
  } catch (error) {
    throw new Unreachable(error);
  }
}

async function askForIdToken(): Promise<string | undefined> {
  const google = await discoverGoogle();
  const request = new AuthRequest({
    ...googleClient,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: randomUUID() },
  });
  const result = await request.promptAsync(google);
  if (result.type !== 'success') return undefined;
  const { code, id_token: idToken } = result.params;
  if (!code) return idToken;
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const exchange = exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    google,
  );
  return (await inTime(exchange)).idToken;
}

export async function signInWithGoogle(): Promise<void> {
  const idToken = await askForIdToken();
  if (!idToken) throw new Refusal('SIGN_IN_FAILED');
  const { token, account } = await api.signInWithGoogle(idToken);
  beginSession(token, account);
}
