import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PlayEvent, Standing } from '@/domain/event';
import { useStandings } from '@/services/event-list';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { SectionHeading } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { SPACE } from '@/ui/theme';
import { EventRow } from './event-row';

type Item = PlayEvent['status'] | Standing;

function withHeadings(events: Standing[]): Item[] {
  return events.flatMap((event, index) =>
    event.status === events[index - 1]?.status ? [event] : [event.status, event],
  );
}

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const { items: events, readMore } = useStandings();

  const create = (
    <Button
      testID="new-event"
      kind="primary"
      icon={Plus}
      label={t('events.new')}
      onPress={() => router.navigate('/event-edit')}
    />
  );

  return (
    <Screen title={t('events.title')} scroll={events?.length === 0} footer={create}>
      {events?.length === 0 && (
        <EmptyState icon={Trophy} title={t('events.empty')} message={t('events.emptyHint')} />
      )}
      {!!events?.length && (
        <List
          long
          items={withHeadings(events)}
          keyOf={(item) => (typeof item === 'string' ? item : `event:${item.id}`)}
          onEndReached={readMore}
          render={(item) =>
            typeof item === 'string' ? (
              <Stack style={styles.heading}>
                <SectionHeading title={t(`events.status.${item}`)} />
              </Stack>
            ) : (
              <EventRow event={item} />
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.m },
});
