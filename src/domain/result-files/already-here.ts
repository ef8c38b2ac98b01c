/**
 * Which matches of a file are on the device. A round that was played with the app has another id in
 * the official results, where the event has its full title and the opponent a surname.
 */
import { dayOf } from '../days';
import type { PlayEvent } from '../event';
import { nameKey } from '../names';
import { matchOutcome, tally, type Tally } from '../results';
import type { FileMatch } from './file-matches';
import type { Sheet } from './sheet';

export interface StoredMatch extends Tally {
  id: string;
  eventId: string | null;
  round: number | null;
  oppKey: string | null;
  startedAt: number;
  bye: boolean;
}

/** By `eventKey`. */
export type Events = Map<string | null, PlayEvent>;

/** A match is found under each of these, the surest first. */
interface Clue {
  stored(match: StoredMatch): string;
  filed(match: FileMatch, events: Events): string;
}

const CLUES: Clue[] = [
  {
    stored: ({ eventId, round }) => `${eventId} ${round}`,
    filed: ({ eventKey, round }, events) => `${events.get(eventKey)?.id} ${round}`,
  },
  {
    stored: (match) => `${dayOf(match.startedAt)} ${match.round} ${matchOutcome(match)}`,
    filed: ({ day, round, bye, games }) =>
      `${day} ${round} ${matchOutcome({ ...tally(games.map((game) => game.outcome)), bye })}`,
  },
];

/** "Mara" may be "Klein, Mara", and an opponent without a name may be anyone. */
function mayBeOnePerson(a: string | null, b: string | null): boolean {
  const [ours = [], theirs = []] = [a, b].map((key) => key?.split(/[\s,.]+/).filter(Boolean) ?? []);
  const isIn = (words: string[], others: string[]): boolean =>
    words.every((word) => others.some((other) => other.startsWith(word)));
  return isIn(ours, theirs) || isIn(theirs, ours);
}

/** Nobody plays one round this often in a day, and comparing more would take quadratic time. */
const MOST_CANDIDATES = 20;

/** For each match of the file, the stored ones that it may be. */
function candidates(
  matches: FileMatch[],
  stored: Iterable<StoredMatch>,
  clue: Clue,
  events: Events,
): [FileMatch, StoredMatch[]][] {
  const rounds = new Map<string, StoredMatch[]>();
  for (const match of stored) {
    if (match.round === null) continue;
    const key = clue.stored(match);
    rounds.set(key, [...(rounds.get(key) ?? []), match].slice(0, MOST_CANDIDATES));
  }

  const hits = new Map<string | null, number>();
  const pairs = matches.flatMap((match): [FileMatch, StoredMatch[]][] => {
    const twins = rounds
      .get(clue.filed(match, events))
      ?.filter(({ oppKey }) => mayBeOnePerson(oppKey, nameKey(match.oppName)));
    if (!twins?.length) return [];
    hits.set(match.eventKey, (hits.get(match.eventKey) ?? 0) + 1);
    return [[match, twins]];
  });
  // Of two events on one day, the one that fits more rounds chooses first.
  const fit = ([match]: [FileMatch, unknown]): number => hits.get(match.eventKey) ?? 0;
  return pairs.sort((a, b) => fit(b) - fit(a));
}

/** Each match on the device stands for one of the file's at most, so that equal rows both count. */
export function findStored(
  matches: FileMatch[],
  source: Sheet['source'],
  stored: StoredMatch[],
  events: Events,
): Map<FileMatch, StoredMatch> {
  const unclaimed = new Map(stored.map((match) => [match.id, match]));
  const found = new Map<FileMatch, StoredMatch>();

  function claim(match: FileMatch, ids: { id: string }[]): void {
    const twin = ids.map(({ id }) => unclaimed.get(id)).find(Boolean);
    if (!twin) return;
    found.set(match, twin);
    unclaimed.delete(twin.id);
  }

  for (const match of matches) claim(match, [match]);
  for (const clue of source === 'own' ? [] : CLUES) {
    const open = matches.filter((match) => !found.has(match));
    for (const pair of candidates(open, unclaimed.values(), clue, events)) claim(...pair);
  }
  return found;
}
