import type { Page } from '@playwright/test';
import { expect, shown, tap } from './test';

export async function pickHero(page: Page, heroId: string, query = heroId.replaceAll('-', ' ')) {
  await shown(page, 'hero-search').fill(query);
  await tap(page, `hero-option-${heroId}`);
}

interface Setup {
  mine?: string;
  format?: string;
  theirs?: string;
  opponent?: string;
}

/** From Home to the table. */
export async function startMatch(page: Page, setup: Setup = {}) {
  const { mine = 'dorinthea', format = 'blitz', theirs = 'katsu', opponent } = setup;
  await tap(page, 'new-match');
  await pickHero(page, mine);
  await tap(page, `format-option-${format}`);
  await pickHero(page, theirs);
  if (opponent) await shown(page, 'opponent-name').fill(opponent);
  await tap(page, 'setup-start');
  await expect(shown(page, 'life-me')).toBeVisible();
}

/** From the table to Match detail. */
export async function finishMatch(page: Page, outcome: 'win' | 'loss' | 'draw' = 'win') {
  await tap(page, 'end-game', `outcome-${outcome}`, 'finish-match');
  await expect(page).toHaveURL(/match-detail/);
}
