import { codeRequestSchema, codeSignInSchema, googleSignInSchema, Refusal, sessionSchema } from '@earmark/contract';
import { noContent, type Api } from '../http/api';
import type { Platform } from '../platform/platform';
import { signedOutLimit } from './authentication';
import { createGoogleVerifier } from './googleIdentity';
import { signIn } from './signIn';
import { mailSignInCode, redeemSignInCode } from './signInCodes';

export function signInRoutes(api: Api, platform: Platform): void {
  const { settings, mailer, log } = platform;
  const verifyGoogleToken = createGoogleVerifier(settings);
  const config = { rateLimit: signedOutLimit(settings) };

  api.post(
    '/auth/google',
    {
      config,
      schema: { summary: 'Sign in with a Google ID token', body: googleSignInSchema, response: { 200: sessionSchema } },
    },
    async ({ body }) => signIn(platform, await verifyGoogleToken(body.idToken)),
  );

  api.post(
    '/auth/code',
    {
      config,
      schema: { summary: 'Ask for a sign-in code by e-mail', body: codeRequestSchema, response: { 202: noContent } },
    },
    async ({ body }, reply) => {
      if (!mailer) throw new Refusal('MAIL_UNAVAILABLE');
      // Answering first keeps even the timing from telling whether the account exists.
      await reply.code(202).send();
      await mailSignInCode(platform, mailer, body.email).catch((err: unknown) =>
        log.error({ err }, 'sign-in code not sent'),
      );
    },
  );

  api.post(
    '/auth/code/verify',
    {
      config,
      schema: { summary: 'Sign in with an e-mailed code', body: codeSignInSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => redeemSignInCode(platform, body.email, body.code),
  );
}
