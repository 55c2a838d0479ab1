import { randomBytes } from 'node:crypto';
import { Refusal, type Session } from '@earmark/contract';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { digest } from '../platform/digests';
import { orphanedSessions, sessions, users, type UserRow } from '../platform/schema';
import { DAY_MS, shifted } from '../platform/time';
import { toAccount } from './accountView';

const IDLE_LIFETIME_MS = 90 * DAY_MS;

export async function openSession(db: Database, user: UserRow, now: Date): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: digest(token), userId: user.id, expiresAt: shifted(now, IDLE_LIFETIME_MS) });
  return { token, account: toAccount(user) };
}

/** Finds a session's user. Use extends the session, with at most one write a day. */
export async function resumeSession(db: Database, token: string, now: Date): Promise<UserRow> {
  const tokenHash = digest(token);
  const isThisSession = eq(sessions.tokenHash, tokenHash);
  const [session] = await db
    .select({ user: users, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(isThisSession, gt(sessions.expiresAt, now), isNull(users.deletedAt)));
  if (!session) {
    const orphaned = (await db.$count(orphanedSessions, eq(orphanedSessions.tokenHash, tokenHash))) > 0;
    throw new Refusal(orphaned ? 'ACCOUNT_DELETED' : 'UNAUTHORIZED');
  }

  const expiresAt = shifted(now, IDLE_LIFETIME_MS);
  if (session.expiresAt < shifted(expiresAt, -DAY_MS))
    await db.update(sessions).set({ expiresAt }).where(isThisSession);
  return session.user;
}

export async function closeSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}

export async function forgetExpiredSessions(db: Database, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
