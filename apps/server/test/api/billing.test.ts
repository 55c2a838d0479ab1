import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { connect } from '../../../../test/support/listener';
import { startSite } from '../../../../test/support/site';
import { readProviderMessage, signProviderMessage } from '../../src/billing/providerMessages';
import { DAY_MS, HOUR_MS } from '../../src/platform/time';
import { secondsUsed, startTestServer } from '../support/testServer';

const BILLING_SECRET = 'a secret shared with the test provider';
const provider = await startSite();
afterAll(provider.close);
const answerAsProvider = vi.fn((_, response) => response.writeHead(204).end());
const MANAGE_URL = provider.serve(answerAsProvider);
const server = await startTestServer({
  CHECKOUT_URL: 'https://pay.example/new',
  MANAGE_URL,
  BILLING_SECRET,
  PRICE_PREMIUM: '€4.99',
  PRICE_PLUS: '€9.99',
  PRICE_UNLIMITED: '€14.99',
});
const { site } = server;
const returnUrl = 'earmark://subscription';

const start = Date.now();
const day = (count) => new Date(start + count * DAY_MS).toISOString();
const travelTo = (time) => server.advanceClock(new Date(time).getTime() - server.clock().getTime());

const trial = {
  occurredAt: day(0),
  tier: 'premium',
  status: 'trialing',
  periodStart: day(0),
  periodEnd: day(3),
  trialEndsAt: day(3),
};
const firstPayment = { ...trial, occurredAt: day(3), status: 'active', periodStart: day(3), periodEnd: day(33) };
const cancellation = { ...firstPayment, occurredAt: day(10), status: 'cancelled' };

const deliver = (token) => connect(server.origin).post('/billing/events', { token });
const signEvent = ({ account }, event, secret = BILLING_SECRET) =>
  signProviderMessage(secret, 'earmark-server', { id: randomUUID(), userId: account.id, ...event });
const ticketIn = ({ url }) => new URL(url).searchParams.get('token');

async function subscriber(...events) {
  const listener = await server.listener();
  for (const event of events) await deliver(await signEvent(listener, event));
  return listener;
}

async function standingOn({ api }, count) {
  travelTo(day(count));
  const { tier, status } = await api.get('/entitlement');
  return `${tier} ${status}`;
}

it.each([
  ['free', { monthlyMinutes: 30, playlistLimit: 20, premiumVoices: false, ads: true }],
  ['premium', { monthlyMinutes: 300, playlistLimit: null, premiumVoices: true, ads: false }],
  ['plus', { monthlyMinutes: 900, playlistLimit: null, premiumVoices: true, ads: false }],
  ['unlimited', { monthlyMinutes: null, playlistLimit: null, premiumVoices: true, ads: false }],
])('gives the %s tier its limits', async (tier, limits) => {
  const { api } = await server.listener({ tier });
  expect(await api.get('/entitlement')).toMatchObject({ tier, ...limits });
});

it('gives the prices that its settings name', async () => {
  const { api } = await server.listener();
  expect((await api.get('/entitlement')).prices).toEqual({ premium: '€4.99', plus: '€9.99', unlimited: '€14.99' });
});

describe('a subscription', () => {
  it.each([
    ['a trial lasts three days', [trial], { 2.9: 'premium trialing', 3.1: 'free none' }],
    ['a paid trial converts', [trial, firstPayment], { 3.1: 'premium active', 32.9: 'premium active' }],
    [
      'an unpaid trial gets no grace',
      [trial, { ...trial, occurredAt: day(3), status: 'past_due' }],
      { 3.1: 'free none' },
    ],
    [
      'a cancelled trial runs out',
      [trial, { ...trial, occurredAt: day(1), status: 'cancelled' }],
      { 2.9: 'premium cancelled', 3.1: 'free none' },
    ],
    [
      'cancelling keeps the paid period',
      [firstPayment, cancellation],
      { 32.9: 'premium cancelled', 33.1: 'free none' },
    ],
    [
      'a failed renewal has three days',
      [{ ...firstPayment, occurredAt: day(33), status: 'past_due' }],
      { 35.9: 'premium past_due', 36.1: 'free none' },
    ],
    ['a silent provider extends nothing', [firstPayment], { 33.1: 'premium past_due', 36.1: 'free none' }],
  ])('%s', async (_, events, standings) => {
    const listener = await subscriber(...events);
    for (const [count, standing] of Object.entries(standings))
      expect(await standingOn(listener, Number(count))).toBe(standing);
  });

  it('ends in the same state however its events are ordered or repeated', async () => {
    const arrivals = fc.shuffledSubarray([0, 0, 1, 1, 2, 2], { minLength: 6 });
    const property = fc.asyncProperty(arrivals, async (order) => {
      const listener = await server.listener();
      const tokens = await Promise.all([trial, firstPayment, cancellation].map((event) => signEvent(listener, event)));
      for (const index of order) await deliver(tokens[index]);
      expect(await listener.api.get('/entitlement')).toMatchObject({
        status: 'cancelled',
        periodEnd: day(33),
        trialAvailable: false,
      });
    });
    await fc.assert(property, { seed: 7, numRuns: 8 });
  });

  it('is not granted by opening checkout, by a wrongly signed event, or by handing the ticket back', async () => {
    const listener = await server.listener();
    const page = await listener.api.post('/billing/checkout', { tier: 'unlimited', returnUrl });

    await expect(deliver(ticketIn(page))).rejects.toThrow('INVALID_SIGNATURE');
    await expect(deliver(await signEvent(listener, trial, 'another secret'))).rejects.toThrow('INVALID_SIGNATURE');
    expect(await standingOn(listener, 0)).toBe('free none');
  });
});

describe("the provider's pages", () => {
  it('offer one trial per account', async () => {
    const listener = await server.listener();
    const checkout = () => listener.api.post('/billing/checkout', { tier: 'plus', returnUrl });
    const offer = async () => readProviderMessage(BILLING_SECRET, 'earmark-provider', ticketIn(await checkout()));

    expect(await offer()).toEqual({ userId: listener.account.id, tier: 'plus', trialDays: 3, returnUrl });
    await deliver(await signEvent(listener, trial));
    expect(await listener.api.get('/entitlement')).toMatchObject({
      status: 'trialing',
      trialEndsAt: day(3),
      ads: false,
    });
    await expect(checkout()).rejects.toThrow('ALREADY_SUBSCRIBED');

    await deliver(await signEvent(listener, { ...trial, occurredAt: day(4), periodEnd: day(7), trialEndsAt: day(7) }));
    expect(await standingOn(listener, 5)).toBe('free none');
    travelTo(day(11));
    expect(await offer()).toMatchObject({ trialDays: 0 });
  });

  it('let only a subscriber manage, and return only to the app', async () => {
    const [{ api }, free] = [await subscriber(trial), await server.listener()];
    expect((await api.post('/billing/manage', { returnUrl: server.origin })).url).toMatch(`${MANAGE_URL}?token=`);
    await expect(api.post('/billing/manage', { returnUrl: 'https://elsewhere.example' })).rejects.toThrow(
      /400.*returnUrl/,
    );
    await expect(free.api.post('/billing/manage', { returnUrl })).rejects.toThrow('NOT_SUBSCRIBED');
  });
});

describe('checkout', () => {
  const failedPayment = { ...trial, occurredAt: day(3), status: 'past_due' };
  const checkout = ({ api }) => api.post('/billing/checkout', { tier: 'plus', returnUrl });

  it.each([
    ['a trial has ended and no word has come', [trial], 3.01, 'pending'],
    ['a renewal is due and no word has come', [firstPayment], 33.01, 'pending'],
    ['the provider is still trying a failed payment', [trial, failedPayment], 20, 'failed'],
  ])('starts no second subscription when %s', async (_, events, count, payment) => {
    const listener = await subscriber(...events);
    travelTo(day(count));
    expect(await listener.api.get('/entitlement')).toMatchObject({ payment });
    await expect(checkout(listener)).rejects.toThrow('ALREADY_SUBSCRIBED');
    expect(await listener.api.post('/billing/manage', { returnUrl })).toHaveProperty('url');
  });

  it.each([
    ['has been silent for three days', [trial], 6.1],
    ['has been silent for 30 days on a failed payment', [trial, failedPayment], 33.1],
    ['has given up', [trial, failedPayment, { ...trial, occurredAt: day(4), status: 'cancelled' }], 4.1],
  ])('opens again once the provider %s', async (_, events, count) => {
    const listener = await subscriber(...events);
    travelTo(day(count));
    expect(await checkout(listener)).toHaveProperty('url');
  });

  it('gives the plan back when the word comes late, and no new minutes when old words come again', async () => {
    const listener = await server.listener();
    const [begun, paid] = await Promise.all([trial, firstPayment].map((event) => signEvent(listener, event)));
    await deliver(begun);
    expect(await standingOn(listener, 4)).toBe('free none');

    await Promise.all([deliver(paid), deliver(paid)]);
    const { audio } = await listener.save(site.publish().url);
    for (const token of [paid, begun]) await deliver(token);

    expect(await standingOn(listener, 5)).toBe('premium active');
    expect(await secondsUsed(listener)).toBe(audio.durationSec);
  });
});

describe('deleting an account', () => {
  it('tells the provider to cancel, until it confirms', async () => {
    answerAsProvider.mockImplementationOnce((_, response) => response.end('<h1>Manage your plan</h1>'));
    const [free, { api, account }] = [await server.listener(), await subscriber(trial)];
    await free.api.delete('/account');
    await api.delete('/account');

    await expect.poll(() => answerAsProvider.mock.calls.length).toBe(2);
    for (const [{ method, url }] of answerAsProvider.mock.calls) {
      const token = ticketIn({ url: provider.origin + url });
      const message = await readProviderMessage(BILLING_SECRET, 'earmark-cancellation', token);
      expect([method, message]).toEqual(['DELETE', { userId: account.id }]);
    }
  });

  async function deleteAndReturn({ api, email }, daysLater = 0) {
    await api.delete('/account');
    server.advanceClock(daysLater * DAY_MS);
    const listener = await server.listener({ email });
    const { trialAvailable } = await listener.api.get('/entitlement');
    return { ...listener, standing: [trialAvailable, await secondsUsed(listener)] };
  }

  it('brings no new trial or minutes, however often, until 30 days have passed', async () => {
    const { email } = await subscriber(trial);
    const second = await deleteAndReturn(await server.listener({ email, secondsUsed: 100 * 60 }));
    const third = await deleteAndReturn(second);
    expect([second.standing, third.standing]).toEqual(Array(2).fill([false, 30 * 60]));
    expect((await deleteAndReturn(third, 30)).standing).toEqual([true, 0]);
  });

  it('leaves the trial and the minutes that were not used', async () => {
    expect((await deleteAndReturn(await server.listener({ secondsUsed: 600 }))).standing).toEqual([true, 600]);
  });
});

describe('quota', () => {
  it('fails a five-minute article at 28 minutes used, keeps its text, and speaks it after an upgrade', async () => {
    const listener = await server.listener({ secondsUsed: 28 * 60 });
    const page = site.publish({ words: 700 });
    const refused = await listener.save(page.url);
    expect(refused).toMatchObject({
      state: 'failed',
      errorCode: 'QUOTA_EXCEEDED',
      estMinutes: 5,
      text: page.paragraphs.join('\n\n'),
    });
    expect(await secondsUsed(listener)).toBe(28 * 60);

    await deliver(await signEvent(listener, trial));
    await listener.api.post(`/articles/${refused.id}/retry`);
    const { audio } = await listener.settled(refused.id);
    expect(await secondsUsed(listener)).toBe(audio.durationSec);
  });

  it.each([
    [29 * 60, 'ready'],
    [29 * 60 + 1, 'failed'],
  ])('with %i seconds used, leaves a one-minute article %s', async (used, state) => {
    const listener = await server.listener({ secondsUsed: used });
    expect(await listener.save(site.publish().url)).toMatchObject({ state });
  });

  it('cannot be overspent by simultaneous saves', async () => {
    const listener = await server.listener({ secondsUsed: 28 * 60 });
    const articles = await Promise.all(
      Array.from({ length: 8 }, () => listener.save(site.publish({ words: 115 }).url)),
    );
    expect(articles.filter(({ state }) => state === 'ready')).toHaveLength(2);
    expect(await secondsUsed(listener)).toBeLessThanOrEqual(30 * 60);
  });

  it('resets on the first of the month in UTC for a free account', async () => {
    const listener = await server.listener({ secondsUsed: 600 });
    const { periodStart, resetsAt } = await listener.api.get('/usage');
    expect([periodStart, resetsAt]).toEqual([
      expect.stringMatching(/-01$/),
      expect.stringMatching(/-01T00:00:00.000Z$/),
    ]);

    travelTo(Date.parse(resetsAt) - HOUR_MS);
    expect(await secondsUsed(listener)).toBe(600);
    server.advanceClock(HOUR_MS + 1000);
    expect(await secondsUsed(listener)).toBe(0);
  });

  it("resets at the start of a subscriber's period, and not with the month", async () => {
    const listener = await subscriber(firstPayment);
    travelTo(day(3));
    const { audio } = await listener.save(site.publish().url);
    travelTo(day(35));
    expect(await secondsUsed(listener)).toBe(audio.durationSec);

    await deliver(
      await signEvent(listener, { ...firstPayment, occurredAt: day(35), periodStart: day(33), periodEnd: day(63) }),
    );
    expect(await listener.api.get('/usage')).toMatchObject({
      secondsSynthesized: 0,
      periodStart: day(33).slice(0, 10),
    });
  });
});
