import { expect, test } from './support/fixtures';

const DAY_MS = 86_400_000;
const inWords = (time) => new Date(time).toLocaleDateString('en-US', { dateStyle: 'long' });

/** Presses a button of ours, then one on the provider's page that it opens. */
async function visitProvider(page, ours, theirs) {
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: ours }).click();
  const provider = await opening;
  await Promise.all([provider.waitForEvent('close'), provider.getByRole('button', { name: theirs }).click()]);
}

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test('acceptance check 8: trial start', async ({ page, signIn }) => {
  const listener = await signIn();
  await page.goto('/');
  await expect(shown(page, 'Advertisement')).toBeVisible();
  await page.getByRole('button', { name: 'Remove ads' }).click();
  await expect(shown(page, '0 of 30 minutes used')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Premium' })).toContainText('€4.99 a month');

  await visitProvider(page, 'Start trial: Premium', 'Confirm');

  await expect(shown(page, 'Premium (trialing)')).toBeInViewport();
  const { trialEndsAt, premiumVoices } = await listener.api.get('/entitlement');
  expect((Date.parse(trialEndsAt) - Date.now()) / DAY_MS).toBeCloseTo(3, 1);
  await expect(shown(page, `Trial ends ${inWords(trialEndsAt)}`)).toBeVisible();
  await expect(shown(page, '0 of 300 minutes used')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Playlist', exact: true })).toBeVisible();
  await expect(shown(page, 'Advertisement')).toBeHidden();

  const { voices } = await listener.api.get('/voices?language=en');
  expect(premiumVoices).toBe(true);
  expect(voices.filter((voice) => voice.locked)).toEqual([]);

  // A server without its models has no high-quality voice, and offers the best it has.
  const best = voices.find((voice) => voice.quality === 'high') ?? voices.find((voice) => !voice.chosen);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Default voices' }).click();
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('dialog').getByText(best.name, { exact: true }).click();
  await expect(page.getByRole('button', { name: /^English/ })).toContainText(best.name);
});

test('declining checkout leaves the plan free and the trial unused', async ({ page, signIn }) => {
  const listener = await signIn();
  await page.goto('/subscription');
  await visitProvider(page, 'Start trial: Plus', 'Decline');

  await expect(page.getByRole('button', { name: 'Start trial: Plus' })).toBeEnabled();
  expect(await listener.api.get('/entitlement')).toMatchObject({ tier: 'free', trialAvailable: true });
});

test('a subscriber changes plan, then cancels and keeps it until the period ends', async ({ page, signIn }) => {
  const listener = await signIn();
  await page.goto('/subscription');
  await visitProvider(page, 'Start trial: Premium', 'Confirm');
  await visitProvider(page, 'Change plan: Unlimited', 'Switch to Unlimited');
  await expect(shown(page, 'No monthly limit')).toBeInViewport();

  await visitProvider(page, 'Manage / cancel', 'Cancel subscription');
  await expect(shown(page, 'Unlimited (cancelled)')).toBeInViewport();
  const { periodEnd } = await listener.api.get('/entitlement');
  await expect(shown(page, `Yours until ${inWords(periodEnd)}`)).toBeVisible();
});

test('a failed renewal gives its deadline, and paying mends it', async ({ page, signIn }) => {
  const listener = await signIn({ tier: 'plus' });
  await page.goto('/subscription');
  await visitProvider(page, 'Manage / cancel', 'Fail the next payment');
  const { periodEnd } = await listener.api.get('/entitlement');
  await expect(page.getByText('Your last payment failed')).toContainText(`before ${inWords(periodEnd)}`);

  await visitProvider(page, 'Manage / cancel', 'Take the next payment');
  await expect(page.getByText(/^Renews /)).toBeVisible();
});
