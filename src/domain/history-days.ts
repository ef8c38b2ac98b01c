import { dayOf, type Day } from './days';
import type { MatchSummary } from './match';

export interface HistoryDay {
  day: Day;
  matches: MatchSummary[];
}

/** Groups matches that are already in order of time. */
export function byDay(matches: MatchSummary[]): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const match of matches) {
    const day = dayOf(match.startedAt);
    const current = days.at(-1);
    if (current?.day === day) current.matches.push(match);
    else days.push({ day, matches: [match] });
  }
  return days;
}
