import { listOpponents, renameOpponent, type Opponent } from '@/db/opponents';
import { useRead } from './read';
import { refilter } from './refilter';
import type { Services } from './services';
import { write } from './write';

export type { Opponent };

export function useOpponents(): Opponent[] | undefined {
  return useRead(['opponents'], listOpponents);
}

/** A filter on either name follows the person to the new one. */
export async function changeOpponentName(
  services: Services,
  from: string,
  to: string,
): Promise<void> {
  await write(services, (db) => renameOpponent(db, from, to));
  for (const name of [from, to]) refilter(services, 'opponent', name, to);
}
