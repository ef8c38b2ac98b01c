import { startOfDay } from '@/domain/days';
import type { PlayEvent } from '@/domain/event';
import { useFormats } from '@/i18n/formats';
import { useFormat } from '@/services/live';

/** "3 Oct 2026 · Blitz" */
export function useEventSetting(event: PlayEvent): string {
  const format = useFormat(event.formatId);
  return [useFormats().date(startOfDay(event.date)), format?.name].join(' · ');
}
