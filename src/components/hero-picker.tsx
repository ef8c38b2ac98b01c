import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { groupHeroes, searchHeroes, type Hero } from '@/domain/hero';
import { MAX_LENGTH } from '@/domain/limits';
import type { Side } from '@/domain/results';
import { useFormat, useLive } from '@/services/live';
import { useRecentHeroIds } from '@/services/recent-heroes';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/search-field';
import { SectionHeading } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { SPACE } from '@/ui/theme';
import { HeroMark } from './hero-mark';
import { HeroRow } from './hero-row';
import { useHeroText } from './hero-text';

const RECENT_SHOWN = 5;

export interface HeroPickerProps {
  /** Whose recent heroes come first. */
  side: Side;
  /** Puts the heroes that suit this format ahead of the rest. */
  formatId?: string;
  /** Narrows what is offered. */
  offers?: (hero: Hero) => boolean;
  onPick: (hero: Hero) => unknown;
  /** A first row for picking no hero at all. */
  none?: { title: string; onPick: () => unknown };
}

/** A search field over the list of heroes. It fills the height that it is given. */
export function HeroPicker({ side, formatId, offers, onPick, none }: HeroPickerProps): ReactNode {
  const { t } = useTranslation();
  const heroText = useHeroText();
  const heroes = useLive((state) => state.heroes);
  const format = useFormat(formatId);
  const recentIds = useRecentHeroIds(side);
  const [query, setQuery] = useState('');

  const offered = offers ? heroes.filter(offers) : heroes;
  const { recent, suited, others } = groupHeroes(
    offered,
    recentIds?.slice(0, RECENT_SHOWN) ?? [],
    formatId,
  );
  const section = (title: string, members: Hero[]): (string | Hero)[] =>
    members.length > 0 ? [title, ...members] : [];
  const isSearching = query.trim() !== '';

  const items = isSearching
    ? searchHeroes([...recent, ...suited, ...others], query, heroText.classes)
    : [
        ...section(t('heroPicker.recent'), recent),
        ...section(
          format ? t('heroPicker.suited', { format: format.name }) : t('heroPicker.all'),
          suited,
        ),
        ...section(t('heroPicker.others'), others),
      ];

  const noneRow = none && !isSearching && (
    <Row
      testID="hero-option-none"
      title={none.title}
      leading={<HeroMark hero={null} />}
      onPress={none.onPick}
    />
  );

  return (
    <Stack grow gap="s">
      <Stack inset>
        <SearchField
          testID="hero-search"
          label={t('heroPicker.search')}
          maxLength={MAX_LENGTH.search}
          value={query}
          onChangeText={setQuery}
        />
      </Stack>
      {/* Rows that moved once the recent heroes arrived would catch the wrong tap. */}
      {recentIds && (
        <List
          items={items}
          dataKey={query}
          keyOf={(item) => (typeof item === 'string' ? `section:${item}` : `hero:${item.id}`)}
          header={noneRow || undefined}
          empty={
            <EmptyState
              icon={SearchX}
              title={t('heroPicker.none')}
              message={t('heroPicker.noneHint')}
            />
          }
          render={(item) =>
            typeof item === 'string' ? (
              <Stack style={styles.heading}>
                <SectionHeading title={item} />
              </Stack>
            ) : (
              <HeroRow
                testID={`hero-option-${item.id}`}
                hero={item}
                formatId={formatId}
                onPress={() => onPick(item)}
              />
            )
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.s },
});
