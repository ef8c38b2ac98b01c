import type { OnDevice } from '@/domain/result-files/plan';
import type { Db } from '../schema';

/** What tells whether a row of a file is already here, for every match. */
export function listMatchKeys(db: Db): Promise<OnDevice['matches']> {
  return db.selectFrom('matches').select(['id', 'eventId', 'round', 'oppKey']).execute();
}
