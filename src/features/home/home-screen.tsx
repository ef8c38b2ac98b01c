import { router } from 'expo-router';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchRow } from '@/components/match-row';
import { useLive } from '@/services/live';
import { useMatches } from '@/services/match-list';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Inline } from '@/ui/stack';
import { BackupReminder } from './backup-reminder';
import { EventCard } from './event-card';

const RECENT_MATCHES = 5;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const recent = useMatches({}, RECENT_MATCHES);
  const isPlaying = useLive((state) => state.match !== null);

  const footer = (
    <Inline wrap>
      <Button
        grow
        testID="quick-game"
        label={t('home.quickGame')}
        onPress={() => router.navigate('/quick')}
      />
      <Button
        grow
        testID="new-match"
        kind="primary"
        label={t('home.newMatch')}
        onPress={() => router.navigate('/new-match')}
      />
    </Inline>
  );

  return (
    <Screen tab title={t('appName')} footer={footer}>
      {isPlaying && (
        <Button
          testID="resume-match"
          label={t('home.resume')}
          onPress={() => router.navigate('/match')}
        />
      )}
      <BackupReminder />
      <EventCard />
      {recent?.length === 0 && (
        <EmptyState icon={Swords} title={t('home.welcomeTitle')} message={t('home.welcome')} />
      )}
      {!!recent?.length && (
        <Section title={t('home.recent')}>
          {recent.map((match) => (
            <MatchRow key={match.id} match={match} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
