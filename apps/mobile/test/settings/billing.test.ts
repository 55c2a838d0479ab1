import { openAuthSessionAsync } from 'expo-web-browser';
import { beginSession, forgetAccount } from '../../src/account/session';
import { billing } from '../../src/billing/billing';
import { changePlan, refreshSubscription } from '../../src/billing/subscription';
import { useSubscriptionStore } from '../../src/stores/subscriptionStore';
import { answer } from '../fakes/server';
import { pass, server } from '../support/launch';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: 'success' })) }));
jest.mock('expo-linking', () => ({ createURL: (path) => `earmark://${path}` }));

const CHECKOUT = 'https://pay.example/checkout';
const tier = () => useSubscriptionStore.getState().entitlement?.tier;

beforeEach(() => {
  beginSession('token', server.account);
  server.routes['POST /billing/checkout'] = () => answer({ url: CHECKOUT });
});

describe('hosted checkout', () => {
  it("opens the server's page, and grants nothing for merely coming back", async () => {
    await changePlan('plus');
    await pass(60_000);
    expect(server.calls('POST /billing/checkout')[0].body).toEqual({
      tier: 'plus',
      returnUrl: 'earmark://subscription',
    });
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(CHECKOUT, 'earmark://subscription', expect.anything());
    expect(tier()).toBe('free');
  });

  it("picks up the provider's news when it arrives after the listener", async () => {
    const free = await billing.getEntitlement();
    await changePlan('plus');
    await pass(2000);
    server.routes['GET /entitlement'] = () => answer({ ...free, tier: 'plus', status: 'trialing' });
    await pass(2000);
    expect(tier()).toBe('plus');
  });

  it('names the cause when a browser blocks the window', async () => {
    jest
      .mocked(openAuthSessionAsync)
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_WEB_BROWSER_BLOCKED' }));
    await expect(changePlan('plus')).rejects.toThrow('Allow pop-ups');
  });

  it('drops a plan that arrives after signing out', async () => {
    const release = server.delayNextAnswer('GET /usage');
    const refreshing = refreshSubscription();
    await pass();
    forgetAccount();
    release();
    await refreshing;
    expect(tier()).toBeUndefined();
  });
});
