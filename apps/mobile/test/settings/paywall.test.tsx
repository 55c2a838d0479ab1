import { languages } from '@earmark/contract';
import { screen } from '@testing-library/react-native';
import { billing } from '../../../../dev/app/memoryBilling';
import { refreshSubscription } from '../../src/billing/subscription';
import { voicePromise } from '../../src/screens/PaywallScreen/voicePromise';
import { answer } from '../fakes/server';
import { server } from '../support/launch';
import { openScreen, press, voice } from './openScreen';

jest.mock('../../src/billing/billing', () => require('../../../../dev/app/memoryBilling'));

const inWords = (day) => new Date(2026, 2, day).toLocaleDateString(undefined, { dateStyle: 'long' });

beforeEach(() => {
  jest.setSystemTime(new Date(2026, 2, 10, 12));
  billing.reset();
});

describe('Paywall', () => {
  it('shows the three tiers, the trial and the minutes used', async () => {
    const usage = { periodStart: '2026-03-01', secondsSynthesized: 15 * 60 - 20, resetsAt: '2026-04-01T00:00:00Z' };
    server.routes['GET /usage'] = () => answer({ ...usage, userId: server.account.id });
    await openScreen('Paywall');

    for (const text of [
      '€4.99 a month',
      '€14.99 a month',
      '300 minutes a month',
      '900 minutes a month',
      'Unlimited minutes',
      /3-day free trial/,
      '15 of 30 minutes used',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Manage / cancel')).toBeNull();
    expect(screen.getAllByText('Unlimited playlist')).toHaveLength(3);
    expect(screen.getByRole('progressbar', { name: 'Minutes used' })).toHaveAccessibilityValue({ now: 50 });
  });

  it('starts a trial, and keeps the tier to its end after cancelling', async () => {
    await openScreen('Paywall');
    await press('Start trial: Plus');
    expect(screen.getByText('Plus (trialing)')).toBeOnTheScreen();
    expect(screen.getByText(`Trial ends ${inWords(13)}`)).toBeOnTheScreen();

    await press('Manage / cancel');
    expect(screen.getByText(`Yours until ${inWords(13)}`)).toBeOnTheScreen();
    expect(screen.getByText('0 of 900 minutes used')).toBeOnTheScreen();
    expect(screen.getByText('Then 30 a month on Free')).toBeOnTheScreen();
  });

  it.each([
    ['plus', 'failed', `payment failed. .* before ${inWords(13)} to keep this plan`],
    ['plus', 'pending', `hasn't been confirmed yet. Without it, this plan ends ${inWords(13)}`],
    ['free', 'failed', 'payment failed. .* to get your plan back'],
    ['free', 'pending', "hasn't been confirmed yet. Your plan returns"],
  ])('on %s with a %s payment, says so and offers no checkout', async (tier, payment, words) => {
    const status = tier === 'free' ? 'none' : 'past_due';
    billing.reset({ tier, status, payment, periodEnd: new Date(2026, 2, 13).toISOString() });
    await openScreen('Paywall');
    expect(screen.getByText(new RegExp(words))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Manage / cancel' })).toBeOnTheScreen();
    expect(screen.queryByText(/Subscribe$|Start trial/)).toBeNull();
  });

  it('shows the renewal date once the trial has converted', async () => {
    await billing.startTrial('premium');
    billing.endPeriod();
    await openScreen('Paywall');
    expect(screen.getByText(`Renews ${inWords(40)}`)).toBeOnTheScreen();
  });

  it('offers no second trial', async () => {
    await billing.startTrial('premium');
    await billing.manage();
    billing.endPeriod();
    await openScreen('Paywall');
    expect(screen.queryByText(/trial/)).toBeNull();
    expect(screen.getAllByText('Subscribe')).toHaveLength(3);
  });

  it('explains a refusal and lets the listener try again', async () => {
    await openScreen('Paywall');
    billing.refuseNext('BILLING_UNAVAILABLE');
    await press('Start trial: Premium');
    expect(screen.getByText("Subscriptions aren't available right now")).toBeOnTheScreen();

    await press('Start trial: Premium');
    expect(screen.getByText('Premium (trialing)')).toBeOnTheScreen();
  });

  it('says that subscriptions are unavailable on a server without checkout', async () => {
    billing.reset({ checkoutAvailable: false });
    await openScreen('Paywall');
    expect(screen.getByText("Subscriptions aren't available right now")).toBeOnTheScreen();
    expect(screen.queryByText(/trial|Manage/)).toBeNull();
  });

  it('shows the last known plan without a connection', async () => {
    await billing.startTrial('plus');
    await refreshSubscription();
    server.reach = 'down';
    await openScreen('Paywall');
    expect(screen.getByText('Plus (trialing)')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it('offers to try again when the plan cannot be loaded', async () => {
    billing.refuseNext('SERVER_ERROR');
    await openScreen('Paywall');
    expect(screen.getByText("Couldn't load your plan")).toBeOnTheScreen();

    await press('Try again');
    expect(screen.getByText('Free')).toBeOnTheScreen();
  });
});

describe('the promise of voices', () => {
  const high = (language) => voice(language, { language, quality: 'high', premium: true });

  it.each([
    [[voice('Linda')], 'Standard voices', 'Paid plans have the same voices as Free at present.'],
    [
      [voice('Linda'), voice('Amy', { premium: true })],
      'All 2 voices',
      'All voices are of standard quality at present.',
    ],
    [
      [voice('Linda'), ...['es', 'en', 'fr'].map(high)],
      'All 4 voices, 3 in high quality',
      'High-quality voices speak English, French and Spanish only.',
    ],
    [
      languages.filter((language) => language !== 'is').map(high),
      'All 27 voices, 27 in high quality',
      'High-quality voices speak every language except Icelandic.',
    ],
  ])('keeps to what the server has (%#)', (voices, benefit, smallPrint) => {
    expect(voicePromise(voices)).toEqual({ benefit, smallPrint });
  });
});
