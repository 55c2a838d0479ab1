import { hasSubscription, paidTierSchema, type ProviderTicket, providerTicketSchema } from '@earmark/contract';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { z } from 'zod';
import { loadPlan } from '../../apps/server/src/billing/plan';
import { readProviderMessage, signProviderMessage } from '../../apps/server/src/billing/providerMessages';
import type { Api } from '../../apps/server/src/http/api';
import { firstOrNotFound } from '../../apps/server/src/platform/database/database';
import { subscriptions } from '../../apps/server/src/platform/schema';
import type { Platform } from '../../apps/server/src/platform/platform';
import { MINUTE_MS, shifted } from '../../apps/server/src/platform/time';
import { CHECKOUT_PATH, MANAGE_PATH } from './addresses';
import { checkoutPage, manageChoices, managePage } from './checkoutPages';
import { sendPage } from './page';
import { subscribe, type Subscription, takePayment, toEvent } from './subscriptionChanges';

const orderSchema = providerTicketSchema.extend({ tier: paidTierSchema });
const querystring = z.object({ token: z.string() });
const body = z.object({ choice: z.string() });

/** It keeps no records of its own and reads the server's, but changes them only by signed events, as a provider must. */
export function checkoutProvider(api: Api, { db, settings, clock, log }: Platform): void {
  const secret = settings.BILLING_SECRET ?? '';
  const readTicket = (token: string): Promise<ProviderTicket> => readProviderMessage(secret, 'earmark-provider', token);

  async function subscriptionOf({ userId }: ProviderTicket): Promise<Subscription> {
    return firstOrNotFound(await db.select().from(subscriptions).where(eq(subscriptions.userId, userId)));
  }

  async function announce(subscription: Subscription): Promise<void> {
    const token = await signProviderMessage(secret, 'earmark-server', toEvent(subscription, clock()));
    const answer = await api.inject({ method: 'POST', url: '/billing/events', body: { token } });
    if (answer.statusCode !== 204) throw new Error(`The server refused a subscription event: ${answer.body}`);
  }

  async function takeDuePayments(): Promise<void> {
    const renewing = inArray(subscriptions.status, ['trialing', 'active']);
    const dueBeforeNextRound = lte(subscriptions.periodEnd, shifted(clock(), MINUTE_MS));
    const due = await db.select().from(subscriptions).where(and(renewing, dueBeforeNextRound));
    for (const subscription of due) await announce(takePayment(subscription, clock()));
  }

  api.get(CHECKOUT_PATH, { schema: { querystring } }, async ({ query }, reply) =>
    sendPage(reply, checkoutPage(orderSchema.parse(await readTicket(query.token)))),
  );

  api.post(CHECKOUT_PATH, { schema: { querystring, body } }, async (request, reply) => {
    const order = orderSchema.parse(await readTicket(request.query.token));
    // Checkout may have been open on two devices.
    const subscribed = hasSubscription(await loadPlan(db, order.userId, clock()));
    if (request.body.choice === 'confirm' && !subscribed) await announce(subscribe(order, clock()));
    return reply.redirect(order.returnUrl, 303);
  });

  api.get(MANAGE_PATH, { schema: { querystring } }, async ({ query }, reply) =>
    sendPage(reply, managePage(await subscriptionOf(await readTicket(query.token)), clock())),
  );

  api.post(MANAGE_PATH, { schema: { querystring, body } }, async (request, reply) => {
    const ticket = await readTicket(request.query.token);
    const chosen = manageChoices(await subscriptionOf(ticket), clock()).get(request.body.choice);
    if (chosen) await announce(chosen);
    return reply.redirect(ticket.returnUrl, 303);
  });

  // The account's records are being erased, and with them the only ones that this provider has.
  api.delete(MANAGE_PATH, { schema: { querystring } }, async ({ query }, reply) => {
    await readProviderMessage(secret, 'earmark-cancellation', query.token);
    return reply.code(204).send();
  });

  const rounds = setInterval(() => void takeDuePayments().catch((error: unknown) => log.warn(error)), MINUTE_MS);
  api.addHook('onListen', takeDuePayments).addHook('onClose', () => clearInterval(rounds));
}
