import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import type { Action } from '@/ui/touchable';

/** Saves only while its screen is in front: a second tap can land as the saved form slides away. */
export function SaveButton({ onSave, testID }: { onSave: Action; testID: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      testID={testID}
      kind="primary"
      label={t('common.save')}
      onPress={() => navigation.isFocused() && onSave()}
    />
  );
}
