/** These read the tallies on `matches` and the end totals on `games`, and never the life log. */
import { sql, type AliasedRawBuilder, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { MatchFilter } from '@/domain/filter';
import { played, type Outcome, type Side, type Tally } from '@/domain/results';
import {
  FORM_GAMES,
  LONGEST_GAME_MS,
  NO_GAMES,
  type Details,
  type LifeLeft,
  type Overview,
  type Pace,
} from '@/domain/stats';
import { spansCovering, trendUnit, type Trend } from '@/domain/trend';
import { hasGames, matching, tallyFor } from './filter';
import type { Db, Schema } from './schema';

type Query<Tables extends keyof Schema> = SelectQueryBuilder<Schema, Tables, object>;

function count(condition: string): RawBuilder<number> {
  return sql.raw(`count(*) filter (where ${condition})`);
}

/** The games that the filter counts, as `wins`, `losses` and `draws`. */
function gameSums({ firstPlayer }: MatchFilter): AliasedRawBuilder<number, keyof Tally>[] {
  const sum = (suffix: string): RawBuilder<number> =>
    sql`ifnull(sum(${sql.ref(`${tallyFor(firstPlayer)}${suffix}`)}), 0)`;
  return [sum('Won').as('wins'), sum('Lost').as('losses'), sum('Drawn').as('draws')];
}

/** The filter's matches that count in a win rate. */
function playedMatches(db: Db, filter: MatchFilter): Query<'matches'> {
  return db
    .selectFrom('matches')
    .where(matching(filter))
    .where(sql<boolean>`not bye`)
    .where(hasGames('games'));
}

/** A cross join fixes the order: the filter narrows the matches before any game is read. */
function playedGames(db: Db, filter: MatchFilter): Query<'matches' | 'games'> {
  const { firstPlayer } = filter;
  const games = playedMatches(db, filter)
    .crossJoin('games')
    .whereRef('games.matchId', '=', 'matches.id')
    .where('outcome', 'is not', null);
  return firstPlayer ? games.where('firstPlayer', '=', firstPlayer) : games;
}

async function readTrend(db: Db, filter: MatchFilter, first: number, last: number): Promise<Trend> {
  const unit = trendUnit(first, last);
  const spans = spansCovering(unit, first, last);
  // One sum over a stretch of the index for each span, which spares sorting every match.
  const sums = playedMatches(db, filter)
    .select(gameSums(filter))
    .where(sql<boolean>`startedAt >= span.value ->> 'start' and startedAt < span.value ->> 'end'`);
  const { rows } = await sql<{ games: string }>`
    select (select json_object('wins', wins, 'losses', losses, 'draws', draws) from ${sums}) as games
    from json_each(${JSON.stringify(spans)}) as span order by span.key`.execute(db);

  const tallies = rows.map((row) => JSON.parse(row.games) as Tally);
  const points = spans.map((span, index) => ({ ...span, ...(tallies[index] ?? NO_GAMES) }));
  return { unit, points: points.filter((point) => played(point) > 0) };
}

/** Null when the filter counts no finished game. The first paint waits for each statement. */
export async function readOverview(db: Db, filter: MatchFilter): Promise<Overview | null> {
  const byeCount = db
    .selectFrom('matches')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(matching(filter))
    .where(sql<boolean>`bye`);

  const lastGames = playedGames(db, filter)
    .select('outcome')
    .orderBy('matches.startedAt', 'desc')
    .orderBy('matches.id', 'desc')
    .orderBy('number', 'desc')
    .limit(FORM_GAMES);

  const { first, last, won, lost, total, byes, form, ...games } = await playedMatches(db, filter)
    .select(gameSums(filter))
    .select(({ fn }) => [
      fn.countAll<number>().as('total'),
      count('gamesWon > gamesLost').as('won'),
      count('gamesWon < gamesLost').as('lost'),
      fn.min('startedAt').as('first'),
      fn.max('startedAt').as('last'),
      sql<number>`${byeCount}`.as('byes'),
      sql<string>`(select json_group_array(outcome) from ${lastGames})`.as('form'),
    ])
    .executeTakeFirstOrThrow();
  if (total === 0) return null;

  return {
    filter,
    games,
    matches: { wins: won, losses: lost, draws: total - won - lost },
    byes,
    form: JSON.parse(form) as Outcome[],
    trend: await readTrend(db, filter, first, last),
  };
}

async function readPace(db: Db, filter: MatchFilter): Promise<Pace> {
  const lifeLeft = (column: string, outcome: Outcome): RawBuilder<number | null> =>
    sql.raw(`avg(max(0, ${column})) filter (where outcome = '${outcome}')`);
  const length = 'games.endedAt - games.startedAt';
  const hasLength = `${length} between 1 and ${LONGEST_GAME_MS}`;

  const logged = await playedGames(db, filter)
    .where(hasGames('logged'))
    .where('endLifeMe', 'is not', null)
    .select([
      count("outcome = 'win'").as('winGames'),
      lifeLeft('endLifeMe', 'win').as('winMe'),
      lifeLeft('endLifeOpp', 'win').as('winOpp'),
      count("outcome = 'loss'").as('lossGames'),
      lifeLeft('endLifeMe', 'loss').as('lossMe'),
      lifeLeft('endLifeOpp', 'loss').as('lossOpp'),
      count(hasLength).as('measured'),
      sql.raw<number | null>(`avg(${length}) filter (where ${hasLength})`).as('averageMs'),
    ])
    .executeTakeFirstOrThrow();

  const clock = await playedMatches(db, filter)
    .select([count('wentToTime is not null').as('timed'), count('wentToTime').as('over')])
    .executeTakeFirstOrThrow();

  const lifeIn = (outcome: 'win' | 'loss'): LifeLeft => ({
    games: logged[`${outcome}Games`],
    me: logged[`${outcome}Me`],
    opp: logged[`${outcome}Opp`],
  });
  return {
    lifeLeft: { win: lifeIn('win'), loss: lifeIn('loss') },
    length: { games: logged.measured, averageMs: logged.averageMs },
    clock,
  };
}

async function readGoing(db: Db, filter: MatchFilter, firstPlayer: Side): Promise<Tally> {
  if (filter.firstPlayer && filter.firstPlayer !== firstPlayer) return NO_GAMES;
  return playedMatches(db, filter).select(gameSums({ firstPlayer })).executeTakeFirstOrThrow();
}

export async function readDetails(db: Db, filter: MatchFilter): Promise<Details> {
  const sums = playedMatches(db, filter).select(gameSums(filter));
  const matchups = await sums
    .select(['myHeroId', 'oppHeroId'])
    .groupBy(['myHeroId', 'oppHeroId'])
    .execute();
  const opponents = await sums.select('oppName').groupBy('oppKey').execute();
  const settings = await sums
    .select(['formatId', sql<number>`eventId is not null`.as('inEvent')])
    .groupBy(['formatId', 'inEvent'])
    .execute();

  return {
    matchups,
    opponents,
    settings: settings.map((row) => ({ ...row, inEvent: row.inEvent === 1 })),
    firstPlayer: { me: await readGoing(db, filter, 'me'), opp: await readGoing(db, filter, 'opp') },
    pace: await readPace(db, filter),
  };
}
