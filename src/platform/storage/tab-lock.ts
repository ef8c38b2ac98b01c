import { DATABASE_NAME } from './database-name';

/** After a reload the previous page lets go within moments, which is not worth a message. */
const PATIENCE_MS = 500;

/**
 * Resolves once this tab is the only one that may open the database.
 * The lock is given up, or the wait for it ended, when `leaving` aborts.
 */
export function holdTabLock(leaving: AbortSignal, onBusy: () => void): Promise<void> {
  return new Promise((granted, failed) => {
    const notice = setTimeout(onBusy, PATIENCE_MS);
    const holdUntilLeaving = (): Promise<unknown> => {
      clearTimeout(notice);
      granted();
      return new Promise((release) => leaving.addEventListener('abort', release));
    };
    navigator.locks.request(DATABASE_NAME, { signal: leaving }, holdUntilLeaving).catch((error) => {
      clearTimeout(notice);
      if (!leaving.aborted) failed(error);
    });
  });
}
