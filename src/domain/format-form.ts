import * as v from 'valibot';
import { nameField, numberField, problem } from './fields';
import type { Format } from './format';
import { RANGE } from './limits';
import { nameKey } from './names';

export interface FormatDetails {
  name: string;
  minutes: number;
}

export type FormatInput = Record<keyof FormatDetails, string>;

/** Two formats of one name could not be told apart. An import can leave such a pair, and may. */
export function formatForm(
  formats: Format[],
  edited: Format | null,
): v.GenericSchema<FormatInput, FormatDetails> {
  const taken = new Set(formats.map(({ name }) => nameKey(name)));
  if (edited) taken.delete(nameKey(edited.name));
  const isFree = (name: string): boolean => !taken.has(nameKey(name));

  return v.object({
    name: v.pipe(nameField(), v.check(isFree, problem({ kind: 'taken' }))),
    minutes: numberField(RANGE.minutes),
  });
}
