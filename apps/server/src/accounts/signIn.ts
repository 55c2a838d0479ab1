import type { Session } from '@earmark/contract';
import { inheritSpending } from '../billing/formerAccounts';
import { firstOrNotFound } from '../platform/database/database';
import type { Platform } from '../platform/platform';
import { users } from '../platform/schema';
import type { GoogleIdentity } from './googleIdentity';
import { openSession } from './sessions';

/** Finds or creates the account of a verified identity, and opens a session on it. */
export function signIn({ db, settings, clock }: Platform, identity: GoogleIdentity): Promise<Session> {
  const address = { email: identity.email.toLowerCase(), emailVerified: identity.emailVerified };
  const now = clock();
  return db.transaction(async (tx) => {
    const rows = await tx
      .insert(users)
      .values({ googleSub: identity.googleSub, createdAt: now, ...address })
      .onConflictDoUpdate({ target: users.googleSub, set: address })
      .returning();
    const user = firstOrNotFound(rows);
    await inheritSpending({ tx, user, now }, settings);
    return openSession(tx, user, now);
  });
}
