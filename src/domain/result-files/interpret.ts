import { findDateOrder, type DateOrder, type OrderFinding } from './dates';
import { fileMatches, type FileMatch } from './file-matches';
import { readRows, type UnreadableRow } from './read-rows';
import { cellOf, type Sheet } from './sheet';

export interface Reading extends OrderFinding {
  matches: FileMatch[];
  unreadable: UnreadableRow[];
}

/** While `order` is null the matches are provisional, and must not be imported. */
export function interpret(sheet: Sheet, chosenOrder: DateOrder | null): Reading {
  const { date, eventDate } = sheet.columns;
  const found = findDateOrder(
    sheet.rows.flatMap((row) => [cellOf(row, date), cellOf(row, eventDate)]),
  );
  const order = (found.doubt && chosenOrder) ?? found.order;
  const { rows, unreadable } = readRows(sheet, order ?? 'dayFirst');
  return { order, doubt: found.doubt, unreadable, matches: fileMatches(rows, sheet.source) };
}
