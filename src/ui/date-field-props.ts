import type { FieldProps } from './field';

/** Days are local, and spelt `2026-10-03`. */
export interface DateFieldProps extends FieldProps {
  /** Empty for no day. */
  value: string;
  /** A browser also reports an empty text, for a day that was cleared or does not exist. */
  onChange: (day: string) => unknown;
  /** What the picker offers. A day typed in a browser can lie outside. */
  min?: string;
  max?: string;
  testID?: string;
}
