import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive } from '@/services/live';
import { ChoiceField } from '@/ui/choice-field';

interface Props {
  formatId: string;
  onChange: (formatId: string) => unknown;
}

export function FormatField({ formatId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useLive((state) => state.formats);
  const choices = formats.map(({ id, name }) => ({
    value: id,
    title: name,
    testID: `format-option-${id}`,
  }));
  return (
    <ChoiceField
      testID="format-field"
      label={t('terms.format')}
      choices={choices}
      value={formatId}
      onChange={onChange}
    />
  );
}
