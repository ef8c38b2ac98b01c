import { replaceEqualDeep } from '@tanstack/react-query';
import type { Db } from '@/db/schema';
import { readSnapshot } from '@/db/snapshot';
import { saveTimer } from '@/db/timers';
import { runningTimer, type LiveState } from './live';
import type { Services } from './services';

/**
 * Runs `work` in one transaction, and shows its effect only after the commit. `work` must use the
 * `db` that it is given: `services.db` would wait for this very transaction, for ever.
 */
export async function write<Result>(
  { db, live, queries }: Services,
  work: (db: Db, state: LiveState) => Promise<Result>,
): Promise<Result> {
  const result = await db.connection().execute(async (connection) => {
    const done = await connection.transaction().execute(async (transaction) => {
      const state = live.getState();
      // A running timer has seen more time pass than is stored, and is about to be read back.
      const running = runningTimer(state);
      if (running) await saveTimer(transaction, running.kind, running.timer);

      const value = await work(transaction, state);
      return { value, snapshot: await readSnapshot(transaction) };
    });
    // Still holding the connection, so that the next command starts from this state.
    live.setState((state) => replaceEqualDeep(state, { ...state, ...done.snapshot }));
    return done.value;
  });

  // A form must never open on an outdated copy. Paged lists keep theirs, and so their position.
  queries.removeQueries({ type: 'inactive', predicate: (query) => !query.meta?.paged });
  await queries.invalidateQueries();
  return result;
}
