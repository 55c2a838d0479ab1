import type { Session } from '@earmark/contract';
import { firstOrNotFound, type Database } from '../platform/database/database';
import { users } from '../platform/schema';
import type { GoogleIdentity } from './googleIdentity';
import { openSession } from './sessions';

/** Finds or creates the account of a verified identity, and opens a session on it. */
export async function signIn(db: Database, identity: GoogleIdentity, now = new Date()): Promise<Session> {
  const address = { email: identity.email.toLowerCase(), emailVerified: identity.emailVerified };
  const rows = await db
    .insert(users)
    .values({ googleSub: identity.googleSub, createdAt: now, ...address })
    .onConflictDoUpdate({ target: users.googleSub, set: address })
    .returning();
  return openSession(db, firstOrNotFound(rows), now);
}
