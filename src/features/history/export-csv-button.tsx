import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendFile } from '@/components/use-send-file';
import { sendFile } from '@/services/backup/files';
import { useFilter } from '@/services/filter';
import { useMatchCount } from '@/services/match-list';
import { useServices } from '@/services/services';
import { IconButton } from '@/ui/button';

/** Exports the matches that History shows. */
export function ExportCsvButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [filter] = useFilter();
  const count = useMatchCount(filter);
  const { send, sheet } = useSendFile();

  function exportCsv(): Promise<void> {
    return send(async (destination) => {
      const { csvFile } = await import('@/services/result-files/export-csv');
      return sendFile(csvFile(services, filter), destination);
    });
  }

  return (
    <>
      <IconButton
        testID="export-csv"
        label={t('resultFiles.export')}
        icon={FileSpreadsheet}
        disabled={!count}
        onPress={exportCsv}
      />
      {sheet}
    </>
  );
}
