import type { Page } from '@playwright/test';
import { pickHero } from './play';
import { expect, shown, tap } from './test';

/** From Home to the new event's screen. */
export async function createEvent(page: Page, name: string, format = 'blitz') {
  await tap(page, 'all-events', 'new-event');
  await shown(page, 'event-name').fill(name);
  await tap(page, 'format-field', `format-option-${format}`, 'save-event');
  await expect(shown(page, 'event-record')).toHaveText('0-0');
}

interface Result {
  outcome?: 'win' | 'loss' | 'draw';
  theirs?: string;
  opponent?: string;
  note?: string;
  day?: string;
}

/** From History or an event, and back to it. */
export async function logResult(page: Page, result: Result = {}) {
  const { outcome = 'win', theirs, opponent, note, day } = result;
  await tap(page, 'log-result', `outcome-${outcome}`);
  if (theirs) {
    await tap(page, 'opp-hero-field');
    await pickHero(page, theirs);
  }
  if (opponent) await shown(page, 'opponent-name').fill(opponent);
  if (note) await shown(page, 'note-text').fill(note);
  if (day) await shown(page, 'match-date').fill(day);
  await tap(page, 'save-match');
  await expect(shown(page, 'save-match')).toHaveCount(0);
}

/** The texts of a list's rows as the eye meets them; the page holds them in no order. */
function rowTexts(page: Page, testID: string) {
  return shown(page, testID).evaluateAll((rows: HTMLElement[]) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.innerText.replace(/\s+/g, ' ')),
  );
}

export async function expectRows(page: Page, testID: string, patterns: RegExp[]) {
  const matchers = patterns.map((pattern) => expect.stringMatching(pattern));
  await expect.poll(() => rowTexts(page, testID)).toEqual(matchers);
}
