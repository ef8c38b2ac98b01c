/** What a column can hold, in the order of the app's own CSV. */
export const FIELDS = [
  'date',
  'time',
  'event',
  'round',
  'format',
  'myHero',
  'oppHero',
  'oppName',
  'game',
  'result',
  'firstPlayer',
  'gameNote',
  'note',
  'wentToTime',
  'eventDate',
  'id',
] as const;

export type Field = (typeof FIELDS)[number];

/** Which column, counted from 0, holds each field. */
export type Columns = Partial<Record<Field, number>>;

export interface SheetRow {
  /** Its line in a CSV file, or its number in a JSON list. */
  place: number;
  cells: string[];
  /** What is wrong with it whichever way its columns are read. */
  problem?: RowProblem;
}

/** Any file of results, as a table of texts. */
export interface Sheet {
  source: 'own' | 'gem' | 'sheet' | 'fabstats';
  /** One for each column; blank where the file has none. */
  headers: string[];
  columns: Columns;
  rows: SheetRow[];
}

export type RowProblem =
  | { kind: 'cellCount' | 'notARecord' | 'repeated' }
  | { kind: 'wrongType'; key: string }
  | { kind: 'missing'; field: Field }
  | { kind: 'unreadable' | 'noYear'; field: Field; text: string }
  | { kind: 'tooLong'; field: Field; max: number };

/** Whether names and columns are a person's, and not as an app wrote them. */
export function isTyped(source: Sheet['source']): boolean {
  return source === 'sheet' || source === 'gem';
}

export function cellOf(row: SheetRow, column: number | undefined): string {
  return column === undefined ? '' : (row.cells[column] ?? '');
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}
