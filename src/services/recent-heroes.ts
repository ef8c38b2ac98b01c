import { recentHeroIds } from '@/db/recent-heroes';
import type { Side } from '@/domain/results';
import { useRead } from './read';

export function useRecentHeroIds(side: Side): string[] | undefined {
  return useRead(['recentHeroes', side], (db) => recentHeroIds(db, side));
}
