import { listOpponents, renameOpponent, type Opponent } from '@/db/opponents';
import { nameKey } from '@/domain/names';
import { useRead } from './read';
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
  const filtered = nameKey(services.filter.getState().oppName ?? null);
  if ([from, to].map(nameKey).includes(filtered)) services.filter.setState({ oppName: to });
}
