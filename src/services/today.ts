import { dayOf, type Day } from '@/domain/days';
import { useServices } from './services';

export function useToday(): Day {
  return dayOf(useServices().device.clock.now());
}
