import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FilterBar } from '@/components/filter-bar';
import { MatchRow } from '@/components/match-row';
import { startOfDay } from '@/domain/days';
import { isFiltered } from '@/domain/filter';
import { historyItems, type DayHeading, type HistoryItem } from '@/domain/history-days';
import { MAX_LENGTH } from '@/domain/limits';
import { recordText } from '@/domain/results';
import { useFormats } from '@/i18n/formats';
import { useFilter } from '@/services/filter';
import { useHistory } from '@/services/history';
import { useMatchCount, useMatches } from '@/services/match-list';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SectionHeading } from '@/ui/section';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { ExportCsvButton } from './export-csv-button';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter] = useFilter();
  const { items: matches, itemsKey, isComplete, readMore } = useHistory(filter);
  const items = useMemo(() => historyItems(matches ?? [], isComplete), [matches, isComplete]);
  // Rows of the last filter stay until the new ones arrive, so an empty list alone proves nothing.
  const isUnused = useMatches({}, 1)?.length === 0 && !isFiltered(filter);

  if (isUnused) {
    return (
      <Screen tab title={t('tabs.history')}>
        <NoMatchesYet />
      </Screen>
    );
  }

  return (
    <Screen tab title={t('tabs.history')} actions={<ExportCsvButton />} scroll={false}>
      {matches && (
        <List
          long
          items={items}
          dataKey={itemsKey}
          keyOf={keyOf}
          itemHeight={72}
          header={<Controls />}
          empty={isFiltered(filter) ? <NothingFound /> : undefined}
          onEndReached={readMore}
          render={renderItem}
        />
      )}
    </Screen>
  );
}

function keyOf(item: HistoryItem): string {
  return 'day' in item ? `day:${item.day}` : `match:${item.id}`;
}

function renderItem(item: HistoryItem): ReactNode {
  return 'day' in item ? <DayRow {...item} /> : <MatchRow match={item} omit="date" />;
}

function DayRow({ day, record }: DayHeading): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const text = record && recordText(record);
  const aside = text && (
    <Text
      variant="label"
      tone="muted"
      role="img"
      aria-label={t('history.record', { record: text })}
    >
      {text}
    </Text>
  );
  return (
    <Stack testID="day-row" style={styles.day}>
      <SectionHeading title={formats.weekday(startOfDay(day))} aside={aside} />
    </Stack>
  );
}

function Controls(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useFilter();
  const count = useMatchCount(filter);
  return (
    <Stack gap="s" style={styles.controls}>
      <Stack inset>
        <SearchField
          testID="note-search"
          label={t('history.search')}
          maxLength={MAX_LENGTH.search}
          value={filter.search ?? ''}
          onChangeText={(search) => setFilter({ ...filter, search: search || undefined })}
        />
      </Stack>
      <FilterBar />
      <Inline wrap style={styles.count}>
        <Stack aria-live="polite">
          <Text testID="match-count" variant="strong" tone="muted">
            {count === undefined ? '' : t('terms.matches', { count })}
          </Text>
        </Stack>
        <LogResultButton />
      </Inline>
    </Stack>
  );
}

function LogResultButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      kind="quiet"
      testID="log-result"
      icon={Plus}
      label={t('history.logResult')}
      onPress={() => router.navigate('/match-edit')}
    />
  );
}

function NoMatchesYet(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={History} title={t('history.empty')} message={t('history.emptyHint')}>
      <Button
        kind="primary"
        testID="start-one"
        label={t('home.newMatch')}
        onPress={() => router.navigate('/new-match')}
      />
      <LogResultButton />
    </EmptyState>
  );
}

function NothingFound(): ReactNode {
  const { t } = useTranslation();
  const [, setFilter] = useFilter();
  return (
    <EmptyState icon={SearchX} title={t('history.noneFound')} message={t('history.noneFoundHint')}>
      <Button
        testID="clear-filters"
        label={t('history.clearFilters')}
        onPress={() => setFilter({})}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACE.xs },
  count: {
    justifyContent: 'space-between',
    gap: 0,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.s,
  },
  day: { paddingTop: SPACE.s },
});
