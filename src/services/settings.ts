import { store } from '@/db/settings';
import type { Settings } from '@/domain/settings';
import type { Services } from './services';
import { write } from './write';

export function changeSettings(services: Services, changes: Partial<Settings>): Promise<void> {
  return write(services, (db) => store(db, changes));
}

export function dismissNotice(services: Services, notice: string): Promise<void> {
  return write(services, (db, { settings }) =>
    store(db, { noticesSeen: [...new Set([...settings.noticesSeen, notice])] }),
  );
}
