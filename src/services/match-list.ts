import { countMatches, listMatches } from '@/db/match-list';
import type { MatchFilter } from '@/domain/filter';
import type { MatchSummary } from '@/domain/match';
import { useLive } from './live';
import { useRead } from './read';

/** Finished matches, newest first. For short lists: it reads up to `limit` at once. */
export function useMatches(filter: MatchFilter, limit?: number): MatchSummary[] | undefined {
  return useRead(['matches', filter, limit], (db) => listMatches(db, filter, { limit }));
}

export function useMatchCount(filter: MatchFilter): number | undefined {
  return useRead(['matchCount', filter], (db) => countMatches(db, filter));
}

/** What a new form starts with: the hero and format of the last match, else the first format. */
export function useLastPlayed(): Pick<MatchSummary, 'myHeroId' | 'formatId'> | undefined {
  const firstFormatId = useLive((state) => state.formats[0]?.id ?? '');
  const latest = useMatches({}, 1);
  if (!latest) return undefined;
  return { myHeroId: latest[0]?.myHeroId ?? null, formatId: latest[0]?.formatId ?? firstFormatId };
}
