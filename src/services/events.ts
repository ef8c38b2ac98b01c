import { listEvents } from '@/db/events';
import type { PlayEvent } from '@/domain/event';
import { useRead } from './read';

/** All events, or those with that status, the latest first. */
export function useEvents(status?: PlayEvent['status']): PlayEvent[] | undefined {
  return useRead(['events', status], (db) => listEvents(db, status));
}
