import { readResult, readRound } from './cells';

test.each([
  ['W', ['win']],
  [' won. ', ['win']],
  ['S', ['win']],
  ['l', ['loss']],
  ['NIEDERLAGE', ['loss']],
  ['U', ['draw']],
  ['Bye (Freilos)', 'bye'],
  ['2-1', ['win', 'loss', 'win']],
  ['1 : 2', ['loss', 'win', 'loss']],
  ['Win (2–0)', ['win', 'win']],
  ['1-0-1', ['draw', 'win']],
  ['0-0', ['draw']],
  ['Loss 2-0', null],
  ['20-0', null],
  ['1', null],
  ['Unknown', null],
  ['constructor', null],
])('the result %s', (text, games) => expect(readResult(text)).toEqual(games));

test.each([
  ['3', { number: 3, playoff: false }],
  ['3.0', { number: 3, playoff: false }],
  ['R3', { number: 3, playoff: false }],
  ['3. Runde', { number: 3, playoff: false }],
  ['Round P2', { number: 2, playoff: true }],
  ['Halbfinale', readRound('Top 4')],
  ['0', null],
  ['100', null],
  ['late', null],
])('the round %s', (text, round) => expect(readRound(text)).toEqual(round));
