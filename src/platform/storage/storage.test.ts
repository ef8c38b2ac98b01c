import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { openDatabaseAsync } from 'expo-sqlite';

import { storage } from './storage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('opens the one database with a write-ahead log that syncs at each commit', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'life-counter-'));
  const database = new DatabaseSync(join(folder, 'test.db'));
  database.exec('PRAGMA synchronous = OFF');
  openDatabaseAsync.mockResolvedValue({ execAsync: async (sql) => database.exec(sql) });

  await storage.open(() => {});
  const modes = database.prepare('SELECT * FROM pragma_journal_mode, pragma_synchronous').get();
  database.close();
  rmSync(folder, { recursive: true });

  expect(openDatabaseAsync).toHaveBeenCalledWith('life-counter.db');
  expect({ ...modes }).toEqual({ journal_mode: 'wal', synchronous: 2 });
});
