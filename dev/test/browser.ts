import { SIGN_IN_CLIENT_ID, SIGN_IN_PATH } from '../standIns/addresses';

/** Submits a page's form, and gives the answer without following a redirect. */
export const submit = (url, fields) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

/** The address at which the web app opens the sign-in page. */
export function signInUrl(origin, differences = {}) {
  const request = {
    client_id: SIGN_IN_CLIENT_ID,
    redirect_uri: `${origin}/sign-in`,
    response_type: 'id_token',
    state: 'the state',
    nonce: 'the nonce',
  };
  return `${origin}${SIGN_IN_PATH}/authorize?${new URLSearchParams({ ...request, ...differences })}`;
}

/** What a redirect hands back to the app. */
export function answerOf(response: Response) {
  const { hash, search } = new URL(response.headers.get('location'));
  return Object.fromEntries(new URLSearchParams(search || hash.slice(1)));
}
