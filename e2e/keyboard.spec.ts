import type { Page } from '@playwright/test';
import { expect, shown, test } from './support/test';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });

async function press(page: Page, key: string, ...testIDs: string[]) {
  for (const testID of testIDs) await shown(page, testID).press(key);
}

test('a whole match is played by keyboard', async ({ page }) => {
  await page.goto('/');
  await press(page, 'Enter', 'new-match');
  await shown(page, 'hero-search').fill('dorinthea');
  await press(page, 'Enter', 'hero-option-dorinthea', 'format-option-blitz');
  await shown(page, 'hero-search').fill('katsu');
  await press(page, 'Enter', 'hero-option-katsu', 'setup-start');

  await expect(shown(page, 'life-me')).toHaveText('20');
  for (const key of ['ArrowDown', 'Shift+S', 'w', 'z']) await page.keyboard.press(key);
  await expect(shown(page, 'life-me')).toHaveText('19');
  await expect(shown(page, 'life-opp')).toHaveText('15');

  await press(page, 'Enter', 'end-game', 'outcome-loss');
  await expect(shown(page, 'outcome-loss')).toBeChecked();
  await press(page, 'Space', 'outcome-win');
  await expect(shown(page, 'outcome-win')).toBeChecked();
  await press(page, 'Space', 'finish-match');
  await expect(shown(page, 'match-outcome')).toHaveText('Win');
});

for (const key of ['Enter', 'Space']) {
  test(`${key} presses a tab and a switch once`, async ({ page }) => {
    await page.goto('/');
    await press(page, key, 'tab-settings', 'sound');
    await expect(shown(page, 'sound')).not.toBeChecked();
  });
}
