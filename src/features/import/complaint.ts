import type { TFunction } from 'i18next';
import { BadFile, FILE_LIMITS, type Cause, type Place } from '@/domain/backup/bad-file';
import { shown } from '@/domain/backup/check';
import { FileRefusal } from '@/domain/result-files/refusal';
import type { Complaint } from './import-error';

function placeText(t: TFunction, { list, position, id }: Place): string {
  const record = t(`importFaults.records.${list}`, { position });
  return id === undefined ? record : t('importFaults.withId', { record, id: shown(id) });
}

function causeText(t: TFunction, cause: Cause): string {
  const kind = cause.kind === 'taken' ? 'repeated' : cause.kind;
  return t(`importFaults.causes.${kind}`, { replace: cause });
}

/** Why a file was refused, in the player's language. */
export function complaintOf(t: TFunction, error: unknown): Complaint {
  if (error instanceof FileRefusal) {
    return { message: t(`resultFiles.faults.${error.fault.kind}`, { replace: error.fault }) };
  }
  if (!(error instanceof BadFile)) return { message: t('importFaults.unreadable') };
  const { fault } = error;

  switch (fault.kind) {
    case 'newer':
      return { title: t('importFaults.newerTitle'), message: t('importFaults.newer') };
    case 'truncated':
    case 'syntax': {
      const after = fault.after && t('importFaults.after', { record: placeText(t, fault.after) });
      return { message: [t(`importFaults.${fault.kind}`), after].filter(Boolean).join(' ') };
    }
    case 'value': {
      const { place, field, cause } = fault;
      const record = place && placeText(t, place);
      const where = [record, field && t('importFaults.field', { field })].filter(Boolean);
      return { message: `${where.join('\n')}: ${causeText(t, cause)}` };
    }
    default:
      return { message: t(`importFaults.${fault.kind}`, FILE_LIMITS) };
  }
}
