import { finishMatch, startMatch } from './support/play';
import { expectRows } from './support/record';
import { expect, shown, tap, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startMatch(page, { opponent: 'Rival A' });
});

test('acceptance 3: the log shows each change with its time and the total after it', async ({
  page,
}) => {
  await tap(page, 'life-me-minus', 'life-opp-minus', 'life-me-minus');
  await expect(shown(page, 'life-me')).toHaveText('18');
  await finishMatch(page);

  await expectRows(page, 'log-row', [
    /^\d\d:\d\d:\d\d Me −1 19$/,
    /^\d\d:\d\d:\d\d Rival A −1 19$/,
    /^\d\d:\d\d:\d\d Me −1 18$/,
  ]);
  await expect(shown(page, 'life-chart')).toHaveAccessibleName(
    /Me: from 20 to 18.*Rival A: from 20 to 19/,
  );
});

test('a note survives a reload, and is not lost by closing its sheet or by Back', async ({
  page,
}) => {
  await finishMatch(page);
  await tap(page, 'game-note');
  await shown(page, 'note-text').fill('Block the second chain');
  await page.keyboard.press('Escape');
  await tap(page, 'cancel');
  await page.goBack();
  await tap(page, 'cancel', 'save-note');
  await expect(shown(page, 'game-note')).toHaveText('Block the second chain');

  await page.reload();
  await expect(shown(page, 'game-note')).toHaveText('Block the second chain');
});

test('a guide that is written after the match is offered for editing', async ({ page }) => {
  await finishMatch(page, 'loss');
  await expect(shown(page, 'match-guide')).toContainText('Write a guide');
  await tap(page, 'match-guide');
  await page.getByRole('textbox').fill('Bring the defence reactions');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(shown(page, 'match-guide')).toContainText('Edit the guide');
  await tap(page, 'match-guide');
  await expect(page.getByRole('textbox')).toHaveValue('Bring the defence reactions');
});

test('Rematch is one tap, and a deleted match is gone from Home', async ({ page }) => {
  await tap(page, 'life-me-minus');
  await finishMatch(page, 'loss');
  await tap(page, 'rematch');
  await expect(shown(page, 'life-me')).toHaveText('20');
  await finishMatch(page, 'win');

  await tap(page, 'delete-match', 'confirm');
  await expect(shown(page, 'new-match')).toBeVisible();
  await expect(shown(page, 'match-row')).toHaveAccessibleName(/Rival A.*Loss/);
});
