import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/ui/confirm';

/**
 * Asks before a screen with unsaved changes is left. After saving or deleting, call the returned
 * function and then navigate.
 */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [released, setReleased] = useState(false);

  const disable = usePreventRemove(hasChanges && !released, async ({ repeat }) => {
    const title = t('common.unsavedTitle');
    const message = t('common.unsavedMessage');
    if (!(await confirm({ title, message, action: t('common.discard') }))) return;
    setReleased(true);
    repeat();
  });

  return () => {
    setReleased(true);
    disable();
  };
}
