import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatField } from '@/components/format-field';
import { useProgress } from '@/components/use-progress';
import type { ImportReport } from '@/domain/backup/report';
import type { DateOrder } from '@/domain/result-files/dates';
import { interpret } from '@/domain/result-files/interpret';
import { DEFAULT_FORMAT_ID, NO_ANSWERS, planImport } from '@/domain/result-files/plan';
import { isTyped } from '@/domain/result-files/sheet';
import { mergeResults } from '@/services/result-files/merge-results';
import type { OpenedResults } from '@/services/result-files/open-results';
import { useServices } from '@/services/services';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { ImportError } from '../import-error';
import { ImportFrame } from '../import-frame';
import { ImportProgress } from '../import-progress';
import { ImportResult } from '../import-result';
import { ColumnMapping } from './column-mapping';
import { DateOrderField } from './date-order-field';
import { FirstMatches } from './first-matches';
import { HeroNames } from './hero-names';
import { PlanSummary } from './plan-summary';
import { UnreadableRows } from './unreadable-rows';

/** From the preview, which follows every answer at once, to the result. */
export function ResultsPreview({ sheet: guessed, device }: OpenedResults): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [done, onProgress] = useProgress();
  const [ending, setEnding] = useState<ImportReport | 'failed' | null>(null);
  const [sheet, setSheet] = useState(guessed);
  const [chosenOrder, setChosenOrder] = useState<DateOrder | null>(null);
  const [answers, setAnswers] = useState(NO_ANSWERS);

  const { source } = sheet;
  const { matches, unreadable, order, doubt } = useMemo(
    () => interpret(sheet, chosenOrder),
    [sheet, chosenOrder],
  );
  const plan = useMemo(
    () => planImport(matches, source, device, answers),
    [matches, source, device, answers],
  );

  async function merge(): Promise<void> {
    onProgress(0);
    try {
      setEnding(await mergeResults(services, sheet, plan, onProgress));
    } catch (error) {
      console.warn(error);
      setEnding('failed');
    }
    onProgress(null);
  }

  const leftOut = <UnreadableRows rows={unreadable} source={source} />;
  if (ending === 'failed') {
    return <ImportError message={t('importFaults.writeFailed')} onRetry={() => setEnding(null)} />;
  }
  if (ending) return <ImportResult report={ending}>{leftOut}</ImportResult>;
  if (done !== null) return <ImportProgress step="writing" done={done} />;

  const footer = (
    <Button
      testID="import-merge"
      kind="primary"
      label={t('resultFiles.merge', { count: plan.records.matches.length })}
      disabled={order === null || matches.length === 0}
      onPress={merge}
    />
  );

  return (
    <ImportFrame footer={footer}>
      <PlanSummary
        title={t(`resultFiles.sources.${source}`)}
        plan={plan}
        unreadable={unreadable.length}
        isDated={order !== null}
      />
      <DateOrderField order={order} doubt={doubt} onChange={setChosenOrder} />
      {plan.withoutFormat > 0 && (
        <Stack inset gap="xs">
          <FormatField
            formatId={answers.formatId ?? DEFAULT_FORMAT_ID}
            onChange={(formatId) => setAnswers({ ...answers, formatId })}
          />
          <Text variant="caption" tone="muted">
            {t('resultFiles.formatHint', { count: plan.withoutFormat })}
          </Text>
        </Stack>
      )}
      <HeroNames
        names={plan.heroNames}
        onAnswer={(key, answer) =>
          setAnswers({ ...answers, heroes: { ...answers.heroes, [key]: answer } })
        }
      />
      {leftOut}
      {order && <FirstMatches records={plan.records} device={device} />}
      {isTyped(source) && (
        <ColumnMapping sheet={sheet} onChange={(columns) => setSheet({ ...sheet, columns })} />
      )}
    </ImportFrame>
  );
}
