import type { Day } from './days';

/** A tournament, a league night or any other set of rounds. */
export interface PlayEvent {
  id: string;
  name: string;
  date: Day;
  /** What its rounds start with; an event can mix formats. */
  formatId: string;
  status: 'open' | 'closed';
}
