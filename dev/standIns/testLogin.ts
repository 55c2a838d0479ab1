import { codeRequestSchema, tierSchema } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { signIn } from '../../apps/server/src/accounts/signIn';
import { loadPlan } from '../../apps/server/src/billing/plan';
import { applySubscriptionEvent } from '../../apps/server/src/billing/subscriptionEvents';
import type { Api } from '../../apps/server/src/http/api';
import { type AccountChange, changeAccount } from '../../apps/server/src/platform/accountChange';
import { subscriptions, usage } from '../../apps/server/src/platform/schema';
import type { Platform } from '../../apps/server/src/platform/platform';
import { onlyFromThisComputer } from './guards';
import { subjectFor } from './openIdProvider';
import { subscribe, toEvent } from './subscriptionChanges';

const loginSchema = codeRequestSchema.extend({
  tier: tierSchema.optional(),
  secondsUsed: z.int().min(0).max(1e9).optional(),
});

/** Signs scripts and tests in without a browser. An address has the same account here as on the sign-in page. */
export function testLogin(api: Api, platform: Platform): void {
  api.post(
    '/dev/session',
    { onRequest: onlyFromThisComputer, config: { rateLimit: false }, schema: { body: loginSchema } },
    async ({ body }) => {
      const { email } = body;
      const { token, account } = await signIn(platform, {
        googleSub: subjectFor(email),
        email,
        emailVerified: true,
      });
      await changeAccount(platform, account.id, (change) => arrange(change, body));
      return { token };
    },
  );
}

async function arrange(change: AccountChange, { tier, secondsUsed }: z.infer<typeof loginSchema>): Promise<void> {
  const { tx, now } = change;
  const userId = change.user.id;

  if (tier && tier !== (await loadPlan(tx, userId, now)).tier) {
    await tx.delete(subscriptions).where(eq(subscriptions.userId, userId));
    if (tier !== 'free') await applySubscriptionEvent(change, toEvent(subscribe({ userId, tier }, now), now));
  }
  if (secondsUsed !== undefined) {
    const { periodStart } = await loadPlan(tx, userId, now);
    const set = { secondsSynthesized: secondsUsed };
    await tx
      .insert(usage)
      .values({ userId, periodStart, ...set })
      .onConflictDoUpdate({ target: [usage.userId, usage.periodStart], set });
  }
}
