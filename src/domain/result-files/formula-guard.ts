/**
 * A spreadsheet runs a cell that starts like this as a formula, unless an apostrophe comes first.
 * A text's own apostrophe gets one too, so that taking it off again is never a guess.
 */
export const FORMULA_START = /^[=+\-@＝＋－＠'\s]/;

export function unguard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;
}
