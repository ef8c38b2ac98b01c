/** Reads what the browser has on disk without the app's help, so the app cannot flatter it. */
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Page } from '@playwright/test';
import { DATABASE_NAME } from '../../src/platform/storage/database-name';
import { expect } from './test';

/** expo-sqlite keeps a pool of files with random names. Each starts with SQLite's name for it. */
const POOL = 'expo-sqlite';
const HEADER_BYTES = 4096;

async function poolFiles(page: Page) {
  let encoded: string[] = [];
  // A running timer may write a file while it is being read, which fails the read.
  await expect(async () => {
    encoded = await page.evaluate(async (name) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(name);
      const files: string[] = [];
      for await (const handle of folder.values()) {
        files.push((await (await handle.getFile()).bytes()).toBase64());
      }
      return files;
    }, POOL);
  }).toPass({ timeout: 20_000 });
  return encoded.map((base64) => Buffer.from(base64, 'base64'));
}

/** Every row of every table. Fails unless the database passes SQLite's own checks. */
export async function storedRows(page: Page) {
  const pool = await poolFiles(page);
  const folder = mkdtempSync(join(tmpdir(), 'life-counter-'));
  for (const bytes of pool) {
    const path = bytes.toString('utf8', 0, bytes.indexOf(0));
    if (path) writeFileSync(join(folder, basename(path)), bytes.subarray(HEADER_BYTES));
  }

  // Opening the copy plays back its log, as the app's next launch will.
  const database = new DatabaseSync(join(folder, DATABASE_NAME));
  try {
    const all = (sql: string) =>
      database
        .prepare(sql)
        .all()
        .map((row) => ({ ...row }));
    expect(all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(all('PRAGMA foreign_key_check')).toEqual([]);
    const tables = all("SELECT name FROM sqlite_schema WHERE type = 'table'");
    return Object.fromEntries(tables.map(({ name }) => [name, all(`SELECT * FROM "${name}"`)]));
  } finally {
    database.close();
    rmSync(folder, { recursive: true });
  }
}
