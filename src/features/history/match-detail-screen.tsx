import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/ui/screen';

export function MatchDetailScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen testID="match-detail" title={t('terms.outcome')} />;
}
