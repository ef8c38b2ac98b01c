import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ByeButton, NextRoundButton } from '@/components/event-buttons';
import { EventRecord } from '@/components/event-record';
import type { Standing } from '@/domain/event';
import { useLive } from '@/services/live';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const showAll = (): void => router.navigate('/events');

/** The way to all events while none is open. */
export function EventsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      leads
      testID="all-events"
      title={t('events.title')}
      detail={t('events.invitation')}
      leading={<Icon glyph={Trophy} tone="muted" />}
      onPress={showAll}
    />
  );
}

export function EventCard({ event }: { event: Standing }): ReactNode {
  const { t } = useTranslation();
  const eventOnTable = useLive((state) => state.match?.eventId);
  const all = <Button kind="quiet" testID="all-events" label={t('events.all')} onPress={showAll} />;

  return (
    <Section title={t('terms.event')} action={all}>
      <Card style={styles.card}>
        <Touchable
          testID="open-event"
          onPress={() => router.navigate({ pathname: '/event', params: { id: event.id } })}
        >
          <Inline>
            <Stack grow>
              <Text variant="strong" numberOfLines={2}>
                {event.name}
              </Text>
            </Stack>
            <Icon glyph={ChevronRight} size={18} tone="muted" />
          </Inline>
          <EventRecord rounds={event.rounds} />
        </Touchable>
        {eventOnTable !== event.id && (
          <Inline wrap>
            <ByeButton short event={event} />
            <NextRoundButton event={event} />
          </Inline>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.l, gap: SPACE.s },
});
