import { cellOf, isBlank, type Field, type Sheet, type SheetRow } from './sheet';

/** What stays the same for a day of play, and is often written once or in a merged cell. */
const OF_THE_DAY: Field[] = ['date', 'event', 'eventDate', 'format', 'myHero'];

/** A row without any of these may be a total, which is no match. */
const OF_A_MATCH: Field[] = ['round', 'oppName', 'oppHero'];

/** A match without a date continues the row above it, unless it names another event. */
export function filledDown({ columns, rows }: Sheet): SheetRow[] {
  const ofTheDay = OF_THE_DAY.flatMap((field) => columns[field] ?? []);
  const has = (row: SheetRow, field: Field): boolean => !isBlank(cellOf(row, columns[field]));

  function continues(row: SheetRow, above: SheetRow): boolean {
    const isSameEvent = cellOf(row, columns.event) === cellOf(above, columns.event);
    const isMatch = OF_A_MATCH.some((field) => has(row, field));
    return isMatch && !has(row, 'date') && (isSameEvent || !has(row, 'event'));
  }

  let above: SheetRow | undefined;
  return rows.map((row) => {
    const cells = [...row.cells];
    if (above && continues(row, above)) {
      for (const column of ofTheDay) {
        if (isBlank(cellOf(row, column))) cells[column] = cellOf(above, column);
      }
    }
    above = { ...row, cells };
    return above;
  });
}
