import { randomInt } from 'node:crypto';
import { Refusal, SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES, type Session } from '@earmark/contract';
import { and, desc, eq, gt, isNull, lte } from 'drizzle-orm';
import { changeAccount } from '../platform/accountChange';
import type { Database } from '../platform/database/database';
import { equalInConstantTime, keyedDigest } from '../platform/digests';
import type { Mailer } from '../platform/mail';
import type { Platform } from '../platform/platform';
import { signInCodes, users } from '../platform/schema';
import { HOUR_MS, MINUTE_MS, shifted } from '../platform/time';
import { openSession } from './sessions';

const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;

/** An address can pass to a new Google account, so the newest holder gets the code. */
async function findVerifiedOwner(db: Database, email: string): Promise<string | undefined> {
  const [owner] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, email), eq(users.emailVerified, true), isNull(users.deletedAt)))
    .orderBy(desc(users.createdAt));
  return owner?.id;
}

// Keyed, because a plain hash of a few digits is undone by trying them all.
function hashCode({ settings }: Platform, userId: string, code: string): string {
  return keyedDigest(settings.SIGNING_SECRET, `code ${userId} ${code}`);
}

/** Does nothing for an unknown address or one over its hourly limit, and never says which. */
export async function mailSignInCode(platform: Platform, mailer: Mailer, email: string): Promise<void> {
  const userId = await findVerifiedOwner(platform.db, email);
  if (!userId) return;

  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const issued = await changeAccount(platform, userId, async ({ tx, now }) => {
    const recent = and(eq(signInCodes.userId, userId), gt(signInCodes.createdAt, shifted(now, -HOUR_MS)));
    if ((await tx.$count(signInCodes, recent)) >= CODES_PER_HOUR) return false;
    await tx.update(signInCodes).set({ triesLeft: 0 }).where(recent);
    const codeHash = hashCode(platform, userId, code);
    await tx.insert(signInCodes).values({ userId, codeHash, triesLeft: TRIES_PER_CODE, createdAt: now });
    return true;
  });
  if (!issued) return;

  await mailer.send({
    to: email,
    subject: 'Your Earmark sign-in code',
    text: [
      `Your Earmark sign-in code is ${code}`,
      `It works once, for ${SIGN_IN_CODE_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this message.",
    ].join('\n\n'),
  });
}

export async function redeemSignInCode(platform: Platform, email: string, typed: string): Promise<Session> {
  const userId = await findVerifiedOwner(platform.db, email);
  if (!userId) throw new Refusal('WRONG_CODE');

  const typedHash = hashCode(platform, userId, typed.normalize('NFKC').replace(/\D/g, ''));
  // A wrong try must be committed, so the refusal is thrown after the transaction.
  const session = await changeAccount(platform, userId, async ({ tx, user, now }) => {
    const fresh = gt(signInCodes.createdAt, shifted(now, -SIGN_IN_CODE_MINUTES * MINUTE_MS));
    const [code] = await tx
      .select()
      .from(signInCodes)
      .where(and(eq(signInCodes.userId, userId), gt(signInCodes.triesLeft, 0), fresh));
    if (!code) return undefined;
    const right = equalInConstantTime(code.codeHash, typedHash);
    await tx
      .update(signInCodes)
      .set({ triesLeft: right ? 0 : code.triesLeft - 1 })
      .where(eq(signInCodes.id, code.id));
    return right ? openSession(tx, user, now) : undefined;
  });
  if (!session) throw new Refusal('WRONG_CODE');
  return session;
}

export async function forgetExpiredCodes(db: Database, now: Date): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.createdAt, shifted(now, -HOUR_MS)));
}
