import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { startOfDay } from '@/domain/days';
import type { MatchFilter } from '@/domain/filter';
import { nameKey } from '@/domain/names';
import type { Schema } from './schema';

type Matches = ExpressionBuilder<Schema, 'matches'>;

/** LIKE ignores case for ASCII only. A GLOB that lists both cases of each letter does for all. */
function caselessGlob(text: string): string {
  const letters = [...text.normalize('NFC')].map((letter) => {
    const cases = new Set([letter, letter.toLowerCase(), letter.toUpperCase()]);
    const single = [...cases].filter((form) => [...form].length === 1);
    return single.length > 1 || '*?['.includes(letter) ? `[${single.join('')}]` : letter;
  });
  return `*${letters.join('')}*`;
}

function hasGame(condition: Expression<SqlBool>): Expression<SqlBool> {
  return sql`exists (select 1 from games where games.matchId = matches.id and ${condition})`;
}

/** The one translation of a filter into SQL: `.where(matching(filter))` on `matches`. */
export function matching(filter: MatchFilter): (eb: Matches) => Expression<SqlBool> {
  const { myHeroId, oppHeroId, oppClass, oppName, formatId, eventId } = filter;
  const { inEvent, firstPlayer, from, to } = filter;
  const search = filter.search?.trim();

  return (eb) => {
    const all: Expression<SqlBool>[] = [eb('matches.status', '=', 'finished')];
    if (myHeroId !== undefined) all.push(eb('matches.myHeroId', 'is', myHeroId));
    if (oppHeroId !== undefined) all.push(eb('matches.oppHeroId', 'is', oppHeroId));
    if (oppName !== undefined) all.push(eb('matches.oppKey', 'is', nameKey(oppName)));
    if (formatId !== undefined) all.push(eb('matches.formatId', '=', formatId));
    if (eventId !== undefined) all.push(eb('matches.eventId', '=', eventId));
    if (inEvent !== undefined) all.push(eb('matches.eventId', inEvent ? 'is not' : 'is', null));
    if (from !== undefined) all.push(eb('matches.startedAt', '>=', startOfDay(from)));
    if (to !== undefined) all.push(eb('matches.startedAt', '<', startOfDay(to, 1)));
    if (firstPlayer !== undefined) all.push(hasGame(sql`games.firstPlayer = ${firstPlayer}`));
    if (oppClass !== undefined) {
      all.push(sql`matches.oppHeroId in (
        select id from heroes where instr('/' || heroClass || '/', ${`/${oppClass}/`}))`);
    }
    if (search) {
      const glob = caselessGlob(search);
      all.push(
        eb.or([sql<SqlBool>`matches.note glob ${glob}`, hasGame(sql`games.note glob ${glob}`)]),
      );
    }
    return eb.and(all);
  };
}
