import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { chooseFile } from '../support/backup';
import { startMatch } from '../support/play';
import { storedRows } from '../support/stored';
import { expect, locate, shown, tap, test, type Target } from '../support/test';
import { CHAPTERS } from './chapters';

/** A finger that bounces comes down before the screen has changed; a double tap, after. */
const GAPS_MS = [0, 120];

/** Each press is two real touches on one spot, whatever the first one brings up there. */
async function doubleTaps(page: Page) {
  const session = await page.context().newCDPSession(page);
  let presses = 0;

  // Not waiting for the page's answer keeps a busy machine from stretching the gap.
  const touch = (point) =>
    Promise.all([
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    ]);

  async function at(point: { x: number; y: number }) {
    const gap = GAPS_MS[presses++ % GAPS_MS.length];
    await Promise.all([touch(point), sleep(gap).then(() => touch(point))]);
  }

  async function go(...targets: Target[]) {
    for (const target of targets) {
      const control = locate(page, target);
      await control.click({ trial: true });
      const box = (await control.boundingBox())!;
      await at({ x: box.x + box.width / 2, y: box.y + box.height / 2 });
    }
  }

  return { go, store: go, at };
}

test.beforeEach(({ page }) => page.goto('/'));

for (const [name, chapter] of Object.entries(CHAPTERS)) {
  test(`double taps count once in ${name}`, async ({ page }) => {
    await chapter(page, await doubleTaps(page));
  });
}

test('a double tap imports once, and its result stays to be read', async ({ page }) => {
  const { go } = await doubleTaps(page);
  await go('tab-settings');
  for (const button of ['import-merge', 'import-replace']) {
    await chooseFile(page, 'fixtures/backup/version-1.json');
    await go(button);
    if (button === 'import-replace') await go('confirm');
    await expect(shown(page, 'import-count-matches')).toContainText('added');
    await go('import-done');
    await expect(shown(page, 'settings')).toBeVisible();
  }
});

test('a double tap that closes a sheet changes no life, and keys that repeat count twice', async ({
  page,
}) => {
  const { go, at } = await doubleTaps(page);
  await startMatch(page);
  for (let round = 0; round < GAPS_MS.length; round++) {
    await tap(page, 'open-menu');
    await expect(shown(page, 'leave-table')).toBeVisible();
    await at({ x: 100, y: 100 });
    await expect(shown(page, 'leave-table')).toBeHidden();
  }
  await go('open-keypad', 'key-1', 'keypad-lose', 'life-opp-minus');
  await expect(shown(page, 'life-opp')).toHaveText('18');
  await go('undo');
  await expect(shown(page, 'life-opp')).toHaveText('20');

  expect((await storedRows(page)).lifeEvents).toMatchObject([
    { delta: -11, undone: 0 },
    { delta: -1, undone: 1 },
    { delta: -1, undone: 1 },
  ]);
});
