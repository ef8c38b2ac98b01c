import type { Hero } from './hero';

/** With neither `oppHeroId` nor `oppClass`, it is my hero against anyone. Never both. */
export interface Matchup {
  myHeroId: string;
  oppHeroId: string | null;
  oppClass: string | null;
}

export interface Guide extends Matchup {
  id: string;
  text: string;
  updatedAt: number;
}

export function isSameMatchup(a: Matchup, b: Matchup): boolean {
  return a.myHeroId === b.myHeroId && a.oppHeroId === b.oppHeroId && a.oppClass === b.oppClass;
}

/** The most specific first: against the hero, against each of its classes, against anyone. */
export function guidesFor(guides: Guide[], myHeroId: string, theirs: Hero | null): Guide[] {
  const general: Matchup = { myHeroId, oppHeroId: null, oppClass: null };
  const specific = theirs
    ? [
        { ...general, oppHeroId: theirs.id },
        ...[...new Set(theirs.classes)].map((oppClass) => ({ ...general, oppClass })),
      ]
    : [];
  return [...specific, general].flatMap((matchup) =>
    guides.filter((guide) => isSameMatchup(guide, matchup)),
  );
}
