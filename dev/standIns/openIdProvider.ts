import { createHash, randomUUID } from 'node:crypto';
import { codeRequestSchema } from '@earmark/contract';
import type { FastifyReply } from 'fastify';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { z } from 'zod';
import type { Api } from '../../apps/server/src/http/api';
import { SIGN_IN_CLIENT_ID, SIGN_IN_PATH } from './addresses';
import { isOwnUrl } from './guards';
import { sendPage } from './page';
import { signInPage } from './signInPage';

interface OpenIdOptions {
  publicUrl: string;
  /** When given, the page signs in only those who type these digits. */
  accessCode?: string;
}

const PHONE_REDIRECT = /^[a-z]\w*(\.\w+)+:\/oauthredirect$/i;

const commonRequestSchema = z.object({
  client_id: z.literal(SIGN_IN_CLIENT_ID),
  redirect_uri: z.string(),
  state: z.string(),
  nonce: z.string().optional(),
});
const requestSchema = z.discriminatedUnion('response_type', [
  commonRequestSchema.extend({ response_type: z.literal('id_token'), nonce: z.string() }),
  commonRequestSchema.extend({
    response_type: z.literal('code'),
    code_challenge: z.string(),
    code_challenge_method: z.literal('S256'),
  }),
]);
const formSchema = z.object({ email: z.string(), accessCode: z.string().default(''), refuse: z.string().optional() });
const exchangeSchema = z.object({ code: z.string(), code_verifier: z.string(), redirect_uri: z.string() });

export function subjectFor(email: string): string {
  return `local:${email}`;
}

/** Google's side of sign-in: an ID token at once for the web, and a code with PKCE for phones. */
export async function openIdProvider(api: Api, { publicUrl, accessCode }: OpenIdOptions): Promise<void> {
  const issuer = publicUrl + SIGN_IN_PATH;
  const header = { alg: 'RS256', kid: randomUUID() };
  const { privateKey, publicKey } = await generateKeyPair(header.alg);
  const grants = new Map<string, { idToken: string; challenge: string; redirectUri: string }>();
  const asksForCode = accessCode !== undefined;
  const querystring = requestSchema.refine(
    ({ redirect_uri }) => PHONE_REDIRECT.test(redirect_uri) || isOwnUrl(redirect_uri, publicUrl),
    'redirect_uri must lead back to the app',
  );

  api.get(`${SIGN_IN_PATH}/.well-known/openid-configuration`, () => ({
    issuer,
    authorization_endpoint: `${issuer}/authorize`,
    token_endpoint: `${issuer}/token`,
    jwks_uri: `${issuer}/keys`,
    response_types_supported: ['code', 'id_token'],
    subject_types_supported: ['public'],
    id_token_signing_alg_values_supported: [header.alg],
    code_challenge_methods_supported: ['S256'],
  }));

  api.get(`${SIGN_IN_PATH}/keys`, async () => ({ keys: [{ ...(await exportJWK(publicKey)), ...header }] }));

  api.get(`${SIGN_IN_PATH}/authorize`, { schema: { querystring } }, (_, reply) =>
    sendPage(reply, signInPage({ email: 'listener@example.com', asksForCode })),
  );

  api.post(
    `${SIGN_IN_PATH}/authorize`,
    { schema: { querystring, body: formSchema } },
    async ({ query, body }, reply) => {
      if (body.refuse) return reply.redirect(answerUrl(query, { error: 'access_denied' }), 303);

      const email = codeRequestSchema.safeParse(body).data?.email;
      const askAgain = (mistake: string): FastifyReply =>
        sendPage(reply.code(400), signInPage({ email: body.email, asksForCode, mistake }));
      if (!email) return askAgain('Enter an address such as listener@example.com');
      if (asksForCode && digitsOf(body.accessCode) !== digitsOf(accessCode)) {
        return askAgain('That is not the code shown in the terminal');
      }

      const idToken = await new SignJWT({ email, email_verified: true, nonce: query.nonce })
        .setProtectedHeader(header)
        .setIssuer(issuer)
        .setAudience(query.client_id)
        .setSubject(subjectFor(email))
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(privateKey);
      if (query.response_type === 'id_token') return reply.redirect(answerUrl(query, { id_token: idToken }), 303);

      const code = randomUUID();
      grants.set(code, { idToken, challenge: query.code_challenge, redirectUri: query.redirect_uri });
      return reply.redirect(answerUrl(query, { code }), 303);
    },
  );

  api.post(`${SIGN_IN_PATH}/token`, { schema: { body: exchangeSchema } }, ({ body }, reply) => {
    const grant = grants.get(body.code);
    grants.delete(body.code);
    const challenge = createHash('sha256').update(body.code_verifier).digest('base64url');
    if (grant?.challenge !== challenge || grant.redirectUri !== body.redirect_uri) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    return reply.send({ id_token: grant.idToken, access_token: randomUUID(), token_type: 'Bearer' });
  });
}

function answerUrl(request: z.infer<typeof requestSchema>, answer: Record<string, string>): string {
  const url = new URL(request.redirect_uri);
  const part = request.response_type === 'code' ? 'search' : 'hash';
  url[part] = new URLSearchParams({ ...answer, state: request.state }).toString();
  return url.href;
}

function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}
