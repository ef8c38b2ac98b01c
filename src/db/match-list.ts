import { sql, type RawBuilder } from 'kysely';
import type { MatchFilter } from '@/domain/filter';
import type { MatchSummary } from '@/domain/match';
import type { Outcome } from '@/domain/results';
import { matching } from './filter';
import type { Db } from './schema';

export interface Page {
  limit?: number;
  /** The last match of the page before. */
  after?: Pick<MatchSummary, 'startedAt' | 'id'>;
}

function gamesEndingIn(outcome: Outcome): RawBuilder<number> {
  return sql`(select count(*) from games where matchId = matches.id and outcome = ${outcome})`;
}

/** Finished matches, newest first. */
export async function listMatches(
  db: Db,
  filter: MatchFilter,
  { limit = -1, after }: Page = {},
): Promise<MatchSummary[]> {
  const rows = await db
    .selectFrom('matches')
    .select((eb) => [
      'id',
      'myHeroId',
      'oppHeroId',
      'oppName',
      'formatId',
      'eventId',
      'round',
      'bye',
      'startedAt',
      eb.selectFrom('events').select('name').whereRef('events.id', '=', 'eventId').as('eventName'),
      gamesEndingIn('win').as('wins'),
      gamesEndingIn('loss').as('losses'),
      gamesEndingIn('draw').as('draws'),
    ])
    .where(matching(filter))
    .$if(after !== undefined, (query) =>
      query.where(sql<boolean>`(startedAt, id) < (${after?.startedAt}, ${after?.id})`),
    )
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, bye: row.bye === 1 }));
}

export async function countMatches(db: Db, filter: MatchFilter): Promise<number> {
  const { count } = await db
    .selectFrom('matches')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(matching(filter))
    .executeTakeFirstOrThrow();
  return count;
}
