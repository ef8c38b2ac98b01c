import type { ImportReport } from '@/domain/backup/report';
import type { Plan } from '@/domain/result-files/plan';
import { mergeRecords } from '../backup/import';
import type { Services } from '../services';

/** Adds the plan's records as a backup's would be added: checked, and in one transaction. */
export async function mergeResults(
  services: Services,
  { records, alreadyHere }: Plan,
  onProgress?: (done: number) => void,
): Promise<ImportReport> {
  const report = await mergeRecords(services, records, onProgress);
  return { ...report, kept: { ...report.kept, matches: report.kept.matches + alreadyHere } };
}
