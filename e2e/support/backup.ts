import type { Page } from '@playwright/test';
import { goHome, shown, tap } from './test';

const PATIENCE = { timeout: 120_000 };

/** A path, or a file made in the test. */
export type FileToImport = string | { name: string; mimeType: string; buffer: Buffer };

/** From Settings into the Import screen. */
export async function chooseFile(page: Page, file: FileToImport) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'import-file');
  await (await chooser).setFiles(file);
}

/** From any screen with the tab bar, merges a backup and returns to Home. */
export async function importBackup(page: Page, file: FileToImport) {
  await tap(page, 'tab-settings');
  await chooseFile(page, file);
  await shown(page, 'import-merge').tap(PATIENCE);
  await shown(page, 'import-done').tap(PATIENCE);
  await goHome(page);
}

/** Resolves to the path of the file. */
async function download(page: Page, testID: string) {
  const started = page.waitForEvent('download', PATIENCE);
  await tap(page, testID);
  return (await started).path();
}

/** From Settings. */
export const exportBackup = (page: Page, kind: 'profile' | 'history' = 'profile') =>
  download(page, `export-${kind}`);

/** From History. */
export const exportCsv = (page: Page) => download(page, 'export-csv');
