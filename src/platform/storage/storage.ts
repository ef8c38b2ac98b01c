import { openDatabaseAsync } from 'expo-sqlite';

import type { Storage } from './contract';
import { DATABASE_NAME } from './database-name';

// FULL syncs the log at each commit, so a total that was shown survives even a flat battery.
// The cache is a ceiling in KiB that only a large import reaches.
const PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA journal_size_limit = 4194304;
  PRAGMA cache_size = -65536;
`;

export const storage: Storage = {
  async open() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    await database.execAsync(PRAGMAS);
    return database;
  },
};
