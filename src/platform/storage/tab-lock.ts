import { DATABASE_NAME } from './database-name';

/**
 * Resolves once this tab is the only one that may open the database.
 * The lock is given up, or the wait for it ended, when `leaving` aborts.
 */
export function holdTabLock(leaving: AbortSignal): Promise<void> {
  return new Promise((granted, failed) => {
    const holdUntilLeaving = (): Promise<unknown> => {
      granted();
      return new Promise((release) => leaving.addEventListener('abort', release));
    };
    navigator.locks.request(DATABASE_NAME, { signal: leaving }, holdUntilLeaving).catch((error) => {
      if (!leaving.aborted) failed(error);
    });
  });
}
