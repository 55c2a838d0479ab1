import { Refusal } from '@earmark/contract';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Settings } from '../platform/settings';

export interface GoogleIdentity {
  googleSub: string;
  email: string;
  emailVerified: boolean;
}

const claimsSchema = z.object({ sub: z.string().min(1), email: z.string(), email_verified: z.boolean().catch(false) });

/** Keys that cannot be fetched say nothing against the token, so they get a refusal of their own. */
function googleKeys(url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((cause: unknown) => {
      const fetched = cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys;
      throw fetched ? cause : new Refusal('SIGN_IN_UNAVAILABLE', { cause });
    });
}

export function createGoogleVerifier(settings: Settings): (idToken: string) => Promise<GoogleIdentity> {
  const keys = googleKeys(settings.GOOGLE_KEYS_URL);
  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, keys, {
        algorithms: ['RS256'],
        issuer: settings.GOOGLE_ISSUERS,
        audience: settings.GOOGLE_CLIENT_IDS,
        requiredClaims: ['exp'],
      });
      const claims = claimsSchema.parse(payload);
      return { googleSub: claims.sub, email: claims.email, emailVerified: claims.email_verified };
    } catch (cause) {
      throw cause instanceof Refusal ? cause : new Refusal('SIGN_IN_FAILED', { cause });
    }
  };
}
