import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startOfDay } from '@/domain/days';
import type { MatchFilter } from '@/domain/filter';
import { useFormats } from '@/i18n/formats';
import { useEvents } from '@/services/events';
import { useFilter } from '@/services/filter';
import { useFormat, useHero } from '@/services/live';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/stack';
import { useHeroText } from './hero-text';

type Condition = keyof MatchFilter;

/** The text of each condition that is set. One whose subject was deleted still has a text. */
function useConditionTexts(filter: MatchFilter): [Condition, string][] {
  const { t } = useTranslation();
  const formats = useFormats();
  const heroText = useHeroText();
  const mine = useHero(filter.myHeroId);
  const theirs = useHero(filter.oppHeroId);
  const format = useFormat(filter.formatId);

  const { myHeroId, oppHeroId, oppClass, oppName, formatId, inEvent, firstPlayer } = filter;
  const { lifeLog, wentToTime, from, to, search } = filter;
  const versus = (name: string): string => t('terms.versus', { name });
  const absent = (id: string | null): string => t(id ? 'filter.deletedHero' : 'terms.unknownHero');
  const date = (day: string): string => formats.date(startOfDay(day));
  const isOneDay = from === to;

  const texts: [Condition, string | false | undefined][] = [
    ['myHeroId', myHeroId !== undefined && (mine?.name ?? absent(myHeroId))],
    ['oppHeroId', oppHeroId !== undefined && versus(theirs?.name ?? absent(oppHeroId))],
    ['oppClass', oppClass && versus(heroText.className(oppClass))],
    ['oppName', oppName !== undefined && (oppName ?? t('filter.unnamed'))],
    ['formatId', formatId && (format?.name ?? t('filter.deletedFormat'))],
    ['inEvent', inEvent !== undefined && t(inEvent ? 'filter.inEvent' : 'filter.casual')],
    ['firstPlayer', firstPlayer && t(`filter.firstPlayer.${firstPlayer}`)],
    ['lifeLog', lifeLog && t(`filter.lifeLog.${lifeLog}`)],
    ['wentToTime', wentToTime && t('filter.wentToTime')],
    ['from', from && (isOneDay ? date(from) : t('filter.since', { date: date(from) }))],
    ['to', to && !isOneDay && t('filter.until', { date: date(to) })],
    ['search', search && t('filter.search', { search })],
  ];
  return texts.filter((entry): entry is [Condition, string] => !!entry[1]);
}

function ConditionChip({ condition, label }: { condition: Condition; label: string }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useFilter();
  const isOneDay = condition === 'from' && filter.from === filter.to;
  return (
    <Chip
      active
      testID={`remove-${condition}`}
      label={label}
      aria-label={t('filter.remove', { label })}
      icon={X}
      onPress={() =>
        setFilter({ ...filter, [condition]: undefined, ...(isOneDay && { to: undefined }) })
      }
    />
  );
}

function EventChip({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const events = useEvents();
  const name = events?.find((event) => event.id === id)?.name;
  const label = name ?? t(events ? 'filter.deletedEvent' : 'terms.event');
  return <ConditionChip condition="eventId" label={label} />;
}

/** They wrap, so that no condition narrows the figures from out of sight. */
export function FilterChips(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useFilter();
  const texts = useConditionTexts(filter);
  const count = texts.length + (filter.eventId ? 1 : 0);

  return (
    <Inline wrap inset gap="xs">
      {filter.eventId ? <EventChip id={filter.eventId} /> : null}
      {texts.map(([condition, label]) => (
        <ConditionChip key={condition} condition={condition} label={label} />
      ))}
      {count > 1 && (
        <Button
          kind="quiet"
          testID="remove-all"
          label={t('filter.removeAll')}
          onPress={() => setFilter({})}
        />
      )}
    </Inline>
  );
}
