import { openDatabaseAsync } from 'expo-sqlite';

import type { Storage } from './contract';
import { DATABASE_NAME } from './database-name';

const PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA cache_size = -131072;
  PRAGMA temp_store = MEMORY;
`;

function holdLock(onBusy: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const notice = setTimeout(onBusy, 500);
    navigator.locks
      .request(DATABASE_NAME, () => {
        clearTimeout(notice);
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}

export const storage: Storage = {
  async open(onBusy) {
    await holdLock(onBusy);
    const database = await openDatabaseAsync(DATABASE_NAME);
    await database.execAsync(PRAGMAS);
    void navigator.storage.persist();
    return database;
  },
};
