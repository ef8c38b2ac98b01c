import { readFinishedMatch, readMatchWithLog, type MatchWithLog } from '@/db/finished-match';
import { listMatches } from '@/db/match-list';
import type { MatchFilter } from '@/domain/filter';
import type { FinishedMatch } from '@/domain/finished-match';
import type { MatchSummary } from '@/domain/match';
import { usePages, type Pages } from './pages';
import { useRead } from './read';

export type { MatchWithLog };

/** Finished matches, newest first. */
export function useHistory(filter: MatchFilter): Pages<MatchSummary> {
  return usePages<MatchSummary>(['history', filter], (db, limit, after) =>
    listMatches(db, filter, { limit, after }),
  );
}

/** Null when there is no such finished match. */
export function useFinishedMatch(id: string): FinishedMatch | null | undefined {
  return useRead(['finishedMatch', id], (db) => readFinishedMatch(db, id));
}

export function useMatchWithLog(id: string): MatchWithLog | null | undefined {
  return useRead(['matchWithLog', id], (db) => readMatchWithLog(db, id));
}
