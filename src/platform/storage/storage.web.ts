import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Storage } from './contract';
import { DATABASE_NAME } from './database-name';
import { manageSqliteWorker } from './sqlite-worker';
import { holdTabLock } from './tab-lock';

// The log commits in less than half the time of a rollback journal. A browser has no shared
// memory for its index, so it needs the exclusive mode, set first. Temporary tables stay in memory
// because the browser's pool holds only six files. The cache is a ceiling in KiB that only a large
// import reaches.
const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA wal_autocheckpoint = 100;
  PRAGMA journal_size_limit = 524288;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -131072;
`;

/** After a reload the previous page lets go within moments, which is not worth a message. */
const PATIENCE_MS = 500;

const RETRY_MS = 100;
const RETRIES = 50;

const leaving = new AbortController();

// A page in the back/forward cache keeps its worker, and the worker keeps the files, locking out
// every other tab.
manageSqliteWorker(leaving.signal);
addEventListener('pagehide', () => leaving.abort());

// A restored page has no worker, and another tab may have changed the match meanwhile.
addEventListener('pageshow', ({ persisted }) => {
  if (persisted) location.reload();
});

/** The last tab's worker can hold the files for a moment after its lock is gone. */
async function openOnceFree(): Promise<SQLiteDatabase> {
  for (let retry = 0; retry < RETRIES; retry += 1) {
    try {
      return await openDatabaseAsync(DATABASE_NAME);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
  return openDatabaseAsync(DATABASE_NAME);
}

// Kept, so that opening again after a failure does not wait for this tab's own lock.
const tabLock = isSecureContext
  ? holdTabLock(leaving.signal)
  : Promise.reject(new Error('A browser stores data only on https or localhost.'));

async function connect(): Promise<SQLiteDatabase> {
  await tabLock;
  const database = await openOnceFree();
  await database.execAsync(PRAGMAS);
  // Otherwise the browser may delete the database when the disk runs low. It is free to refuse.
  void navigator.storage.persist();
  return database;
}

/** Begun as the page loads. The first `open` takes it over, and its failure with it. */
let headStart: Promise<SQLiteDatabase> | null = connect();
headStart.catch(() => undefined);

export const storage: Storage = {
  async open(onBusy) {
    const connecting = headStart ?? connect();
    headStart = null;
    const notice = setTimeout(onBusy, PATIENCE_MS);
    await tabLock.finally(() => clearTimeout(notice));
    return connecting;
  },
};
