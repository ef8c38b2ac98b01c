import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui/screen';
import { DataSection } from './data-section';
import { LanguageSection } from './language-section';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tab testID="settings" title={t('tabs.settings')}>
      <LanguageSection />
      <DataSection />
    </Screen>
  );
}
