import {
  checkoutRequestSchema,
  entitlementSchema,
  manageRequestSchema,
  providerPageSchema,
  Refusal,
  usageSchema,
} from '@earmark/contract';
import { z } from 'zod';
import { noContent, type Api } from '../http/api';
import { changeAccount } from '../platform/accountChange';
import type { Platform } from '../platform/platform';
import { loadPlan } from './plan';
import { readProviderMessage } from './providerMessages';
import { checkoutPage, managePage } from './providerPages';
import { secondsUsed } from './quota';
import { applySubscriptionEvent } from './subscriptionEvents';

export function billingRoutes(api: Api, platform: Platform): void {
  const { db, settings, clock } = platform;

  api.get(
    '/entitlement',
    { schema: { summary: 'The tier and its limits', response: { 200: entitlementSchema } } },
    async ({ user }) => {
      const { tier, status, limits, periodEnd, trialAvailable, payment } = await loadPlan(db, user.id, clock());
      return {
        userId: user.id,
        tier,
        status,
        ...limits,
        trialEndsAt: status === 'trialing' ? periodEnd.toISOString() : null,
        periodEnd: status === 'none' ? null : periodEnd.toISOString(),
        trialAvailable,
        checkoutAvailable: settings.CHECKOUT_URL !== undefined,
        payment,
        prices: { premium: settings.PRICE_PREMIUM, plus: settings.PRICE_PLUS, unlimited: settings.PRICE_UNLIMITED },
      };
    },
  );

  api.get(
    '/usage',
    { schema: { summary: 'Seconds used in this period', response: { 200: usageSchema } } },
    async ({ user }) => {
      const { periodStart, periodEnd } = await loadPlan(db, user.id, clock());
      return {
        userId: user.id,
        periodStart: periodStart.toISOString().slice(0, 'YYYY-MM-DD'.length),
        secondsSynthesized: await secondsUsed(db, user.id, periodStart),
        resetsAt: periodEnd.toISOString(),
      };
    },
  );

  api.post(
    '/billing/checkout',
    {
      schema: {
        summary: 'The address of checkout',
        body: checkoutRequestSchema,
        response: { 200: providerPageSchema },
      },
    },
    async ({ user, body }) => ({ url: await checkoutPage(platform, { ...body, userId: user.id }) }),
  );

  api.post(
    '/billing/manage',
    {
      schema: {
        summary: 'The address at which to change or cancel',
        body: manageRequestSchema,
        response: { 200: providerPageSchema },
      },
    },
    async ({ user, body }) => ({ url: await managePage(platform, { ...body, userId: user.id }) }),
  );
}

export function providerRoutes(api: Api, platform: Platform): void {
  const body = z.object({ token: z.string().describe('A subscription event, signed as a JWT') });

  api.post(
    '/billing/events',
    { schema: { summary: 'An event from the checkout provider', body, response: { 204: noContent } } },
    async (request, reply) => {
      const secret = platform.settings.BILLING_SECRET;
      if (!secret) throw new Refusal('BILLING_UNAVAILABLE');
      const event = await readProviderMessage(secret, 'earmark-server', request.body.token);
      await changeAccount(platform, event.userId, (change) => applySubscriptionEvent(change, event));
      return reply.code(204).send();
    },
  );
}
