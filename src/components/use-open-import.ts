import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { pickFile } from '@/services/backup/picked';
import { toast } from '@/ui/toast';

/** A function that has a file picked, and opens the Import screen on it. */
export function useOpenImport(): (pick?: () => Promise<boolean>) => Promise<void> {
  const { t } = useTranslation();
  return async (pick = pickFile) => {
    try {
      if (await pick()) router.navigate('/import');
    } catch (error) {
      console.warn(error);
      toast.error(t('importFaults.unreadable'));
    }
  };
}
