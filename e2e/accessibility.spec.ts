import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { routes } from '../scripts/routes';
import { walk } from '../scripts/tour/leg';
import { TOUR } from '../scripts/tour/tour';
import { expect, shown, test } from './support/test';

const SCHEMES = ['light', 'dark'] as const;

/** Runs every rule that axe runs by default, in both themes. */
async function expectNoViolation(page: Page, name: string) {
  for (const colorScheme of SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
    // Legacy mode differs only for frames, and saves opening a page for each run.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 300)} ${node.failureSummary}`),
    );
    expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
  }
}

test('the tour stops at every route', () => {
  const toured = new Set(Object.values(TOUR).flatMap((leg) => leg.routes));
  expect([...toured].sort()).toEqual(['', ...routes()].sort());
});

for (const [title, leg] of Object.entries(TOUR)) {
  test(`axe finds no violation: ${title}`, async ({ page }) => {
    test.slow();
    const visited = new Set<string>();
    await walk(leg, page, async (name) => {
      visited.add(new URL(page.url()).pathname.replaceAll('/', ''));
      await expectNoViolation(page, name);
    });
    expect([...visited].sort()).toEqual(leg.routes);
  });
}

test('axe finds no violation: a second tab', async ({ page, context }) => {
  await page.goto('/');
  await shown(page, 'new-match').waitFor();
  const second = await context.newPage();
  await second.goto('/');
  await shown(second, 'storage-busy').waitFor();
  await expectNoViolation(second, 'second tab');
});
