import type { Hero } from '../hero';
import { readResult } from './cells';
import { isDate } from './dates';
import { cellOf, isBlank, type Columns, type Field, type SheetRow } from './sheet';
import { vocabulary, wordKey } from './words';

/** The same in every language. It marks a file as the app's own, whose ids are those of matches. */
export const ID_HEADER = 'Life Counter ID';

export const fieldOfHeader = vocabulary<Field>({
  date: 'date, day, match date, date played, played, played on, when, timestamp, datum, tag, spieltag, zeitstempel',
  time: 'time, start time, uhrzeit',
  event: 'event, event name, tournament, tournament name, turnier, turniername, veranstaltung',
  round: 'round, rd, rnd, round no, runde',
  format: 'format, game format, mode, spielformat, modus',
  myHero:
    'my hero, hero, hero played, your hero, own hero, player hero, deck, my deck, me, mein held, held, eigener held, mein deck, ich',
  oppHero:
    'opposing hero, opponent hero, opponents hero, opp hero, enemy hero, their hero, vs hero, opponent deck, opponents deck, opp deck, matchup, gegnerischer held, gegner held, held gegner, held des gegners, gegner deck, gegnerisches deck',
  oppName:
    'opponent, opponent name, opponents name, opp, opp name, vs, versus, against, gegner, gegnerin, gegner:in, gegnername, name des gegners, gegen',
  game: 'game, game no, game number, spiel, spiel nr',
  result:
    'result, match result, outcome, w/l, w/l/d, win/loss, win/loss/draw, ergebnis, resultat, ausgang, s/n, s/n/u, sieg/niederlage',
  firstPlayer:
    'went first, who went first, going first, first, first player, play/draw, on the play, angefangen, wer hat angefangen, startspieler',
  gameNote: 'game note, game notes, spielnotiz',
  note: 'match note, match notes, note, notes, comment, comments, remarks, matchnotiz, notiz, notizen, kommentar, bemerkung, bemerkungen, anmerkung, anmerkungen',
  wentToTime: 'went to time, zeit abgelaufen',
  eventDate: 'event date, tournament date, eventdatum, turnierdatum',
  id: ID_HEADER,
});

const SAMPLED_ROWS = 50;

/** By the headers where they are known, and otherwise by what the first rows hold. */
export function guessColumns(headers: string[], rows: SheetRow[], heroes: Hero[]): Columns {
  const columns: Columns = {};
  headers.forEach((header, column) => {
    const field = fieldOfHeader(header);
    if (field) columns[field] ??= column;
  });

  const sample = rows.slice(0, SAMPLED_ROWS);
  function mostlyHolds(column: number | undefined, fits: (cell: string) => boolean): boolean {
    const filled = sample.map((row) => cellOf(row, column)).filter((cell) => !isBlank(cell));
    return filled.filter(fits).length > filled.length / 2;
  }
  function claim(field: Field, fits: (cell: string) => boolean): void {
    const taken = Object.values(columns);
    const free = headers.findIndex((_, at) => !taken.includes(at) && mostlyHolds(at, fits));
    if (free >= 0) columns[field] ??= free;
  }
  function move(from: Field, to: Field): void {
    columns[to] = columns[from];
    delete columns[from];
  }

  const heroNames = new Set(
    heroes.flatMap(({ name }) => [name, name.replace(/[ ,].*/, '')].map(wordKey)),
  );
  const isHero = (cell: string): boolean => heroNames.has(wordKey(cell));

  if (columns.date === undefined && columns.eventDate !== undefined) move('eventDate', 'date');
  claim('date', isDate);
  claim('result', (cell) => readResult(cell) !== null);
  // Many sheets say "Opponent" and mean the hero.
  const namesHeroes = mostlyHolds(columns.oppName, isHero);
  if (columns.oppHero === undefined && namesHeroes) move('oppName', 'oppHero');
  claim('myHero', isHero);
  claim('oppHero', isHero);
  return columns;
}

/** Gives the column to that field, or to none. A field has one column, and a column one field. */
export function assignColumn(columns: Columns, column: number, field: Field | null): Columns {
  const others = Object.entries(columns).filter(([, held]) => held !== column);
  return Object.fromEntries(field ? [...others, [field, column]] : others);
}
