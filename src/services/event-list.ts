import { listStandings } from '@/db/events';
import type { Standing } from '@/domain/event';
import { usePages, type Pages } from './pages';

/** Open events and then closed ones, each latest first. */
export function useStandings(): Pages<Standing> {
  return usePages<Standing>(['standings'], listStandings);
}
