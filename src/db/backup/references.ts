import { badValue, type Cause } from '@/domain/backup/bad-file';
import { shown } from '@/domain/backup/check';
import type { ListName } from '@/domain/backup/records';
import type { Db } from '../schema';
import { run } from './run';

type Reference = [list: ListName, field: string, target: ListName];

/** These may also be to what is on the device, where a file's built-in ones are. */
export const CATALOG_REFERENCES: Reference[] = [
  ['events', 'formatId', 'formats'],
  ['matches', 'myHeroId', 'heroes'],
  ['matches', 'oppHeroId', 'heroes'],
  ['matches', 'formatId', 'formats'],
  ['guides', 'myHeroId', 'heroes'],
  ['guides', 'oppHeroId', 'heroes'],
];

/** A match moves whole, so these must be to records of the same file. */
const PARENTS: Reference[] = [
  ['games', 'matchId', 'matches'],
  ['lifeEvents', 'gameId', 'games'],
  ['timerStates', 'matchId', 'matches'],
];

const GAMES_OF_MATCH = 'SELECT count(*) FROM staged.games WHERE matchId = record.id';

async function refuseFirst(
  db: Db,
  [list, field]: [ListName, string],
  condition: string,
  cause: (value: string) => Cause,
): Promise<void> {
  const [bad] = await run<{ position: number; id?: string; value: string }>(
    db,
    `SELECT *, ${field} AS value FROM staged.${list === 'lifeEvents' ? 'logs' : list} AS record
      WHERE ${condition} ORDER BY position LIMIT 1`,
  );
  if (bad) throw badValue({ list, position: bad.position, id: bad.id }, field, cause(bad.value));
}

/** Throws a `BadFile` unless the staged records fit together. */
export async function checkReferences(db: Db): Promise<void> {
  for (const reference of [...CATALOG_REFERENCES, ...PARENTS]) {
    const [list, field, target] = reference;
    const places = PARENTS.includes(reference) ? ['staged'] : ['staged', 'main'];
    const nowhere = places.map((place) => `${field} NOT IN (SELECT id FROM ${place}.${target})`);
    const condition = [`${field} IS NOT NULL`, ...nowhere].join(' AND ');
    await refuseFirst(db, [list, field], condition, (id) => ({
      kind: 'dangling',
      value: shown(id),
    }));
  }

  const playedBye = `bye AND (status = 'inProgress' OR (${GAMES_OF_MATCH}) > 0)`;
  await refuseFirst(db, ['matches', 'bye'], playedBye, () => ({ kind: 'playedBye' }));

  const openGames = `status = 'inProgress' AND (${GAMES_OF_MATCH} AND outcome IS NULL) > 1`;
  await refuseFirst(db, ['matches', 'status'], openGames, () => ({ kind: 'openGames' }));
}
