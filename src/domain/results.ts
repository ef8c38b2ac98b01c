export const OUTCOMES = ['win', 'loss', 'draw'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** The two sides of a match, in the order of their seats. */
export const SIDES = ['me', 'opp'] as const;
export type Side = (typeof SIDES)[number];

export interface Tally {
  wins: number;
  losses: number;
  draws: number;
}

export function tally(outcomes: (Outcome | null)[]): Tally {
  const count = (outcome: Outcome): number => outcomes.filter((o) => o === outcome).length;
  return { wins: count('win'), losses: count('loss'), draws: count('draw') };
}

export function played({ wins, losses, draws }: Tally): number {
  return wins + losses + draws;
}

/** From the match's games. Null when none of them has an outcome. */
export function matchOutcome(match: Tally & { bye?: boolean }): Outcome | null {
  if (match.bye) return 'win';
  if (played(match) === 0) return null;
  if (match.wins === match.losses) return 'draw';
  return match.wins > match.losses ? 'win' : 'loss';
}

/** As players say it: 3-1, or 3-1-1 with draws. */
export function recordText({ wins, losses, draws }: Tally): string {
  return draws > 0 ? `${wins}-${losses}-${draws}` : `${wins}-${losses}`;
}

/** In percent, to one decimal. Rounded half up in integers, as 23 / 80 is inexact in floats. */
export function winRate(games: Tally): number | null {
  const total = played(games);
  return total === 0 ? null : Math.floor((games.wins * 2000 + total) / (2 * total)) / 10;
}
