import type { Guide } from '@/domain/guide';
import type { Db } from './schema';

export function guidesOf(db: Db, myHeroId: string | null): Promise<Guide[]> {
  return db.selectFrom('guides').selectAll().where('myHeroId', '=', myHeroId).execute();
}
