import { countMatches, listMatches } from '@/db/match-list';
import type { MatchFilter } from '@/domain/filter';
import type { MatchSummary } from '@/domain/match';
import { useRead } from './read';

/** Finished matches, newest first. For short lists: it reads up to `limit` at once. */
export function useMatches(filter: MatchFilter, limit?: number): MatchSummary[] | undefined {
  return useRead(['matches', filter, limit], (db) => listMatches(db, filter, { limit }));
}

export function useMatchCount(filter: MatchFilter): number | undefined {
  return useRead(['matchCount', filter], (db) => countMatches(db, filter));
}
