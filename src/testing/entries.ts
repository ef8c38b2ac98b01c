import { logResult } from '@/services/corrections';
import { createEvent } from '@/services/events';

/** A game of a result that is entered by hand. */
export const game = (outcome, changes = {}) => ({
  key: null,
  outcome,
  firstPlayer: null,
  note: '',
  ...changes,
});

export const entry = (changes = {}) => ({
  myHeroId: 'dorinthea',
  oppHeroId: 'katsu',
  oppName: null,
  formatId: 'blitz',
  eventId: null,
  round: null,
  day: '2026-10-03',
  games: [game('win')],
  ...changes,
});

export const logMatch = (services, changes = {}) => logResult(services, entry(changes));

export const openEvent = (services, changes = {}) =>
  createEvent(services, { name: 'Armory', date: '2026-10-03', formatId: 'blitz', ...changes });
