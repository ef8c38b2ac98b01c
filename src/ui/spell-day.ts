import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';

/** From `2026-10-03` to "3 October 2026", in the order of the device's region. Undefined for no day. */
export function spellDay(day: string, language: string): string | undefined {
  if (!day) return undefined;
  const regional = getLocales().find(({ languageCode }) => languageCode === language);
  return parseISO(day).toLocaleDateString(regional?.languageTag ?? language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
