import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchHeroes, type Hero } from '@/domain/hero';
import { MAX_LENGTH } from '@/domain/limits';
import { EmptyState } from '@/ui/empty-state';
import { HeadedList, type Group } from '@/ui/headed-list';
import { SearchField } from '@/ui/search-field';
import { Stack } from '@/ui/stack';
import { useHeroText } from './hero-text';

interface Props {
  /** Undefined while their order is not known: rows that moved would catch the wrong tap. */
  groups: Group<Hero>[] | undefined;
  render: (hero: Hero) => ReactNode;
  /** Above the groups, and not among the results of a search. */
  header?: ReactElement;
  /** What to do when nothing is found. */
  emptyHint: string;
  initialQuery?: string;
  searchID: string;
}

/** A search field over groups of heroes. It fills the height that it is given. */
export function HeroBrowser(props: Props): ReactNode {
  const { groups, render, header, emptyHint, initialQuery = '', searchID } = props;
  const { t } = useTranslation();
  const heroText = useHeroText();
  const [query, setQuery] = useState(initialQuery);
  const isSearching = query.trim() !== '';

  function found(among: Group<Hero>[]): Group<Hero>[] {
    const heroes = among.flatMap((group) => group.items);
    return [{ key: 'found', title: null, items: searchHeroes(heroes, query, heroText.classes) }];
  }

  return (
    <Stack grow gap="s">
      <Stack inset>
        <SearchField
          testID={searchID}
          label={t('heroPicker.search')}
          maxLength={MAX_LENGTH.search}
          value={query}
          onChangeText={setQuery}
        />
      </Stack>
      {groups && (
        <HeadedList
          groups={isSearching ? found(groups) : groups}
          dataKey={query}
          keyOf={(hero) => hero.id}
          render={render}
          header={isSearching ? undefined : header}
          empty={<EmptyState icon={SearchX} title={t('heroPicker.none')} message={emptyHint} />}
        />
      )}
    </Stack>
  );
}
