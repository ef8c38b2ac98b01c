import { listOpponents, renameOpponent, type Opponent } from '@/db/opponents';
import { useRead } from './read';
import type { Services } from './services';
import { write } from './write';

export type { Opponent };

export function useOpponents(): Opponent[] | undefined {
  return useRead(['opponents'], listOpponents);
}

export function changeOpponentName(services: Services, from: string, to: string): Promise<void> {
  return write(services, (db) => renameOpponent(db, from, to));
}
