import { compact, wipe } from '@/db/backup/wipe';
import { files } from '@/platform/files/files';
import type { Services } from '../services';
import { write } from '../write';

/** Also removes the safety copies, and every working copy of a file. */
export async function deleteAllData(services: Services): Promise<void> {
  await write(services, wipe);
  services.filter.setState({}, true);
  await files.tidy();
  await compact(services.db);
}
