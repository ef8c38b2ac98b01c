import { useStore } from 'zustand';
import type { Snapshot } from '@/db/snapshot';
import type { Format } from '@/domain/format';
import { findHero, type Hero } from '@/domain/hero';
import { TABLE_KINDS, type TableKind } from '@/domain/table';
import type { Timer } from '@/domain/timer';
import type { AlertAccess } from '@/platform/alerts/contract';
import { useServices } from './services';

export interface LiveState extends Snapshot {
  /** The table whose alarm is sounding. */
  ringing: TableKind | null;
  alertAccess: AlertAccess;
}

/** Redraws only when the selected value changes, so select no more than is shown. */
export function useLive<Value>(select: (state: LiveState) => Value): Value {
  return useStore(useServices().live, select);
}

export function useLife(kind: TableKind, seat: number): number {
  return useLive((state) => state.tables[kind]?.seats[seat]?.life ?? 0);
}

export function useHero(id: string | null | undefined): Hero | null {
  return useLive((state) => findHero(state.heroes, id));
}

export function useFormat(id: string | null | undefined): Format | null {
  return useLive((state) => state.formats.find((format) => format.id === id) ?? null);
}

export function runningTimer(state: LiveState): { kind: TableKind; timer: Timer } | null {
  for (const kind of TABLE_KINDS) {
    const timer = state.timers[kind];
    if (timer && timer.startedAt !== null) return { kind, timer };
  }
  return null;
}
