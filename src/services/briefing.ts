import { readBriefing, type Rivals } from '@/db/briefing';
import type { Briefing } from '@/domain/briefing';
import { useRead } from './read';

export type { Rivals };

export function useBriefing({ myHeroId, oppHeroId, oppName }: Rivals): Briefing | undefined {
  const rivals = { myHeroId, oppHeroId, oppName };
  return useRead(['briefing', rivals], (db) => readBriefing(db, rivals));
}
