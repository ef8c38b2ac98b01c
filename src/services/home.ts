import { readLatestOpen } from '@/db/events';
import { listMatches } from '@/db/match-list';
import type { Db } from '@/db/schema';
import type { Standing } from '@/domain/event';
import type { MatchSummary } from '@/domain/match';
import { readIsReminderDue } from './backup/status';
import { useRead } from './read';
import type { Services } from './services';

const KEY = ['home'];
const RECENT_MATCHES = 5;

interface Home {
  recent: MatchSummary[];
  /** The latest one that is open. */
  event: Standing | null;
  isReminderDue: boolean;
}

async function readHome(db: Db): Promise<Home> {
  const [recent, event, isReminderDue] = await Promise.all([
    listMatches(db, {}, { limit: RECENT_MATCHES }),
    readLatestOpen(db),
    readIsReminderDue(db),
  ]);
  return { recent, event, isReminderDue };
}

/** One read, so that nothing arrives later and moves what is under a finger. */
export function useHome(): Home | undefined {
  return useRead(KEY, readHome);
}

/** Lets Home be whole in its first frame. */
export function readHomeAhead({ db, queries }: Services): Promise<void> {
  return queries.prefetchQuery({ queryKey: KEY, queryFn: () => readHome(db) });
}
