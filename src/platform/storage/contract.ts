import type { SQLiteDatabase } from 'expo-sqlite';

type SqliteHandle = Pick<SQLiteDatabase, 'prepareAsync' | 'execAsync'>;

export interface Storage {
  /**
   * Opens the app's one database file, with durable commits. While another browser tab holds
   * it, this calls `onBusy` and resolves once that tab lets go.
   */
  open(onBusy: () => void): Promise<SqliteHandle>;
}
