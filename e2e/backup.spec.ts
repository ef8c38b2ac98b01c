import { readFileSync } from 'node:fs';
import { chooseFile, exportBackup } from './support/backup';
import { expect, shown, tap, test } from './support/test';

const FIXTURE = 'fixtures/backup/version-1.json';

function recordsIn(path: string) {
  const { exportedAt: _at, ...records } = JSON.parse(readFileSync(path, 'utf8'));
  return records;
}

test('export, delete all and replace bring everything back', async ({ page }) => {
  await page.goto('/settings');
  await chooseFile(page, FIXTURE);
  await tap(page, 'import-merge', 'import-done');
  const backup = await exportBackup(page);
  const before = recordsIn(backup);
  for (const list of ['matches', 'games', 'lifeEvents', 'guides', 'events']) {
    expect(before[list]).toHaveLength(recordsIn(FIXTURE)[list].length);
  }

  await tap(page, 'delete-all', 'confirm', 'tab-index');
  await expect(page.getByText('Ready when you are')).toBeVisible();
  await tap(page, 'tab-settings');
  await chooseFile(page, backup);
  await tap(page, 'import-replace');
  await expect(shown(page, 'confirm').or(shown(page, 'import-result'))).toBeVisible();
  if (await shown(page, 'confirm').isVisible()) await tap(page, 'confirm');
  await tap(page, 'import-done');
  expect(recordsIn(await exportBackup(page))).toEqual(before);
});

test('a file of a newer version is refused', async ({ page }) => {
  await page.goto('/settings');
  const buffer = Buffer.from(JSON.stringify({ ...recordsIn(FIXTURE), schemaVersion: 2 }));
  await chooseFile(page, { name: 'backup.json', mimeType: 'application/json', buffer });
  await expect(shown(page, 'import-error')).toContainText('File made by a newer version');
});
