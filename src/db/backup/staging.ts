/**
 * A file's records wait in `staged`, a database in memory, until the player has decided. Its tables
 * have the file's names and fields, and each record's `position` in its list.
 */
import { CompiledQuery } from 'kysely';
import { badValue, type Place } from '@/domain/backup/bad-file';
import type { Batch } from '@/domain/backup/check';
import { LIST_NAMES, RECORDS, type CheckedRecord, type ListName } from '@/domain/backup/records';
import { nameKey } from '@/domain/names';
import { SIDES } from '@/domain/results';
import type { Db } from '../schema';
import { numberFrom, run } from './run';

/** The life log of one game. Events refer to it by number, which takes less room than an id. */
interface Log {
  log: number;
  gameId: string;
  /** The first event, for a message. */
  position: number;
  id: string;
  lastSeq: number;
  me: number;
  opp: number;
}

const fieldsOf = (list: ListName): string[] => Object.keys(RECORDS[list].entries);

const COLUMNS = {
  ...(Object.fromEntries(LIST_NAMES.map((list) => [list, fieldsOf(list)])) as Record<
    ListName,
    string[]
  >),
  matches: [...fieldsOf('matches'), 'oppKey'],
  lifeEvents: ['log', 'seq', 'id', 'at', 'seat', 'delta', 'lifeAfter', 'undone'],
  logs: ['log', 'gameId', 'id', 'me', 'opp'],
};

type Table = keyof typeof COLUMNS;

const KEYS: Partial<Record<Table, string>> = {
  lifeEvents: 'PRIMARY KEY (log, seq), UNIQUE (id)',
  timerStates: 'PRIMARY KEY (position), UNIQUE (matchId)',
  settings: 'PRIMARY KEY (position), CHECK (position = 1)',
  logs: 'PRIMARY KEY (gameId)',
};

const INDEXES = [
  'CREATE INDEX staged.gamesByMatch ON games (matchId, "index")',
  `CREATE UNIQUE INDEX staged.oneGuidePerMatchup
    ON guides (myHeroId, ifnull(oppClass, ''), ifnull(oppHeroId, ''))`,
];

/** The field to blame for a record that its table turns down although its id is new. */
const OTHER_KEY: Partial<Record<ListName, string>> = {
  lifeEvents: 'seq',
  guides: 'oppClass',
  timerStates: 'matchId',
};

/** Without a type, a column would not be compared through its index with one of the app's. */
function definition(column: string): string {
  return /^id$|Id$/.test(column) ? `${column} TEXT` : `"${column}"`;
}

export async function dropStaging(db: Db): Promise<void> {
  const attached = "SELECT count(*) FROM pragma_database_list WHERE name = 'staged'";
  if (await numberFrom(db, attached)) await run(db, 'DETACH staged');
}

/** Not inside a transaction. */
export async function createStaging(db: Db): Promise<void> {
  await dropStaging(db);
  await run(db, "ATTACH ':memory:' AS staged");
  for (const [table, columns] of Object.entries(COLUMNS)) {
    const keys = KEYS[table as Table] ?? 'PRIMARY KEY (position), UNIQUE (id)';
    const all = ['position INTEGER', ...columns.map(definition), keys];
    await run(db, `CREATE TABLE staged.${table} (${all.join(', ')}) WITHOUT ROWID`);
  }
  for (const index of INDEXES) await run(db, index);
}

/** Fills the staging tables from one file. */
export class Stager {
  private logs = new Map<string, Log>();
  /** A person has the spelling under which they first appear. */
  private spellings = new Map<string | null, string | null>();

  constructor(private db: Db) {}

  async add(batch: Batch): Promise<void> {
    const { list, firstPosition, records } = batch;
    const rows = this.rowsOf(batch);
    if ((await this.insert(list, rows)) === rows.length) return;

    const stored = await run<{ position: number }>(
      this.db,
      `SELECT position FROM staged.${list} WHERE position >= ? ORDER BY position`,
      firstPosition,
    );
    const index = rows.findIndex((_, i) => stored[i]?.position !== firstPosition + i);
    const { id } = records[index] as { id?: string };
    throw await this.repeated({ list, position: firstPosition + index, id });
  }

  async finish(): Promise<void> {
    const rows = [...this.logs.values()].map((log) => this.row('logs', log.position, log));
    await this.insert('logs', rows);
  }

  private async repeated(place: Place): Promise<Error> {
    const withId = `SELECT count(*) FROM staged.${place.list} WHERE id = ?`;
    const isIdTaken = place.id !== undefined && (await numberFrom(this.db, withId, place.id)) > 0;
    const field = isIdTaken ? 'id' : (OTHER_KEY[place.list] ?? null);
    return badValue(place, field, { kind: 'repeated' });
  }

  /** One statement for a whole batch is forty times faster than one for each row. */
  private async insert(table: Table, rows: unknown[][]): Promise<number> {
    const values = ['position', ...COLUMNS[table]].map((_, place) => `value ->> ${place}`);
    const insert = `INSERT OR IGNORE INTO staged.${table} SELECT ${values} FROM jsonb_each(?)`;
    const { numAffectedRows } = await this.db.executeQuery(
      CompiledQuery.raw(insert, [JSON.stringify(rows)]),
    );
    return Number(numAffectedRows);
  }

  private row(table: Table, position: number, record: object): unknown[] {
    const fields = record as Record<string, unknown>;
    return [position, ...COLUMNS[table].map((column) => fields[column])];
  }

  private rowsOf({ list, firstPosition, records }: Batch): unknown[][] {
    switch (list) {
      case 'lifeEvents':
        return records.map((event, i) => this.lifeEventRow(firstPosition + i, event));
      case 'matches':
        return records.map((match, i) => this.row(list, firstPosition + i, this.named(match)));
      default:
        return records.map((record, i) => this.row(list, firstPosition + i, record));
    }
  }

  private named(match: CheckedRecord<'matches'>): object {
    const oppKey = nameKey(match.oppName);
    if (!this.spellings.has(oppKey)) this.spellings.set(oppKey, match.oppName);
    return { ...match, oppKey, oppName: this.spellings.get(oppKey) };
  }

  private lifeEventRow(position: number, event: CheckedRecord<'lifeEvents'>): unknown[] {
    const { id, gameId, at, side, delta, lifeAfter, undone } = event;
    let log = this.logs.get(gameId);
    if (!log) {
      log = { log: this.logs.size, gameId, position, id, lastSeq: 0, me: 0, opp: 0 };
      this.logs.set(gameId, log);
    }
    const seq = event.seq ?? log.lastSeq + 1;
    log.lastSeq = Math.max(log.lastSeq, seq);
    if (!undone) log[side] += delta;
    return [position, log.log, seq, id, at, SIDES.indexOf(side), delta, lifeAfter, undone];
  }
}
