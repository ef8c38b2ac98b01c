import { parseISO } from 'date-fns/parseISO';

/** From `2026-10-03` to "October 3, 2026". Undefined for no day. */
export function spellDay(day: string, language: string): string | undefined {
  if (!day) return undefined;
  return parseISO(day).toLocaleDateString(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
