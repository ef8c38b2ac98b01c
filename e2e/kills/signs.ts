import type { Page } from '@playwright/test';

/** How the screen says that a step is done: for each selector, a pattern that its text matches. */
export type Sign = Record<string, string>;

export const byId = (testID: string) => `[data-testid="${testID}"]`;

export const totalsSign = ([me, opp]: number[]): Sign => ({
  [byId('life-me')]: `^${me}$`,
  [byId('life-opp')]: `^${opp}$`,
});

/** Calls `onShown` with how many steps the page claims, as each sign is put into it. */
export async function watchSigns(page: Page, signs: Sign[], onShown: (steps: number) => void) {
  await page.exposeFunction('onShown', onShown);
  await page.evaluate((all) => {
    const holds = ([selector, pattern]) =>
      [...document.querySelectorAll(selector)].some(({ textContent }) =>
        new RegExp(pattern).test(textContent),
      );
    let shown = 0;
    new MutationObserver(() => {
      const steps = all.findLastIndex((sign) => Object.entries(sign).every(holds)) + 1;
      if (steps > shown) window.onShown((shown = steps));
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  }, signs);
}
