import { sql } from 'kysely';
import type { PlayEvent } from '@/domain/event';
import type { Db } from './schema';

/** The latest first; of those on one day, the one that was created last. */
export function listEvents(db: Db, status?: PlayEvent['status']): Promise<PlayEvent[]> {
  const events = db.selectFrom('events').selectAll();
  return (status ? events.where('status', '=', status) : events)
    .orderBy('date', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .execute();
}
