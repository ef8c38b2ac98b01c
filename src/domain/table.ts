import type { LifeEvent } from './life';

/** A match and a quick game can be under way side by side, each on a table of its own. */
export const TABLE_KINDS = ['match', 'quick'] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

export interface SeatSetup {
  name: string | null;
  heroId: string | null;
  startLife: number;
}

/** An ally's life, or a number of tokens. */
export interface Counter {
  key: number;
  name: string;
  value: number;
}

export interface Seat extends SeatSetup {
  life: number;
  counters: Counter[];
}

/** One game being played, by any number of players. */
export interface Table {
  gameKey: number;
  seats: Seat[];
  events: LifeEvent[];
}

export const PLAIN_SEAT: SeatSetup = { name: null, heroId: null, startLife: 20 };

/** The round of Ultimate Pit Fight. */
export const QUICK_GAME_MINUTES = 55;

/** A fair pick from 0 to `count` - 1, given a uniform number in [0, 1). */
export function pick(count: number, random: number): number {
  return Math.floor(random * count);
}
