import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '@/components/save-button';
import { useFinish } from '@/components/use-finish';
import type { MatchEntry } from '@/domain/finished-match';
import { matchForm, type MatchDraft } from '@/domain/match-form';
import type { Services } from '@/services/services';
import { useToday } from '@/services/today';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { toast } from '@/ui/toast';
import { GameFields } from './game-fields';
import { PlayerFields } from './player-fields';
import { SettingFields } from './setting-fields';

interface Props {
  title: string;
  initial: MatchDraft;
  /** A bye has no players or games. */
  bye?: boolean;
  save: (services: Services, entry: MatchEntry) => Promise<void>;
}

export function MatchForm({ title, initial, bye, save }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // A match from a phone whose clock ran ahead must stay editable under its own date.
  const lastDay = initial.day > today ? initial.day : today;
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(matchForm(lastDay)),
    defaultValues: initial,
  });
  const finish = useFinish(formState.isDirty, '/history');

  const store = (entry: MatchEntry): unknown => finish((services) => save(services, entry));
  // The field at fault may be scrolled out of sight.
  const submit = handleSubmit(store, () => toast.error(t('matchEdit.invalid')));

  return (
    <Screen title={title} footer={<SaveButton testID="save-match" onSave={submit} />}>
      {!bye && <PlayerFields control={control} />}
      {!bye && <GameFields control={control} />}
      <Section title={t('matchEdit.setting')}>
        <SettingFields control={control} lastDay={lastDay} />
      </Section>
      {!bye && (
        <Controller
          control={control}
          name="wentToTime"
          render={({ field }) => (
            <SwitchRow
              testID="went-to-time-switch"
              title={t('matchDetail.wentToTime')}
              detail={t('matchEdit.wentToTimeHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Screen>
  );
}
