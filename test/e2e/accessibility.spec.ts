import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { stockPlaylist, tourApp } from './support/tour';

const standards = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no WCAG A or AA fault on any screen or sheet in ${colorScheme}`, async ({ page, signIn, site }) => {
    await stockPlaylist(await signIn(), site);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto('/');

    await tourApp(page, async (place) => {
      const { violations } = await new AxeBuilder({ page }).withTags(standards).analyze();
      const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(faults, place).toEqual([]);
    });
  });
}

test('on a 320-point screen, every control is 48 points and within its width', async ({ page, signIn, site }) => {
  await stockPlaylist(await signIn(), site);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');

  await tourApp(page, async (place) => {
    const controls = page.locator('button, input, [role=tab], [role=radio], [role=switch], [role=slider]');
    const misfits = await controls.filter({ visible: true }).evaluateAll((elements) =>
      elements.flatMap((element) => {
        const { width, height, left, right } = element.getBoundingClientRect();
        const fits = Math.round(Math.min(width, height)) >= 48 && left >= 0 && Math.round(right) <= innerWidth;
        return fits ? [] : `${element.ariaLabel ?? element.textContent}: ${width}×${height} at ${left}`;
      }),
    );
    expect.soft(misfits, place).toEqual([]);
  });
});

test('on a desktop the app is a centred column', async ({ page, signIn }) => {
  await signIn();
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/settings');

  const { x, width } = await page.getByRole('radiogroup', { name: 'Theme' }).boundingBox();
  expect(width).toBeLessThan(640);
  expect(x + width / 2).toBeCloseTo(720, 0);
});

test('the keyboard alone works a switch, a sheet and a slider', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/settings');

  const autoDownload = page.getByRole('switch', { name: 'Auto-download' });
  await autoDownload.press('Enter');
  await expect(autoDownload).toBeChecked();

  const speedRow = page.getByRole('button', { name: 'Default speed' });
  await speedRow.press('Enter');
  await page.getByRole('slider').press('ArrowRight');
  await page.keyboard.press('Escape');
  await expect(speedRow).toContainText('1.01x');
  await expect(speedRow).toBeFocused();
});
