import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import type { Action } from '@/ui/touchable';

export function SaveButton({ onSave, testID }: { onSave: Action; testID: string }): ReactNode {
  const { t } = useTranslation();
  return <Button testID={testID} kind="primary" label={t('common.save')} onPress={onSave} />;
}
