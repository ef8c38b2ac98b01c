import { findDateOrder, readDate } from './dates';

const local = (hours, minutes, seconds = 0) =>
  new Date(2026, 9, 3, hours, minutes, seconds).getTime();

test.each([
  '2026-10-03',
  '2026/10/3',
  '20261003',
  '46298',
  ' 03.10.2026 ',
  '3. 10. 26',
  '3/10/2026',
  '03-Oct-26',
  'Oct. 3, 2026',
  'Saturday, October 3rd, 2026',
  'Sa., 3. Okt. 2026',
  '3. OKTOBER 2026',
])('%s is the third of October', (text) => {
  expect(readDate(text, 'dayFirst')).toEqual({ day: '2026-10-03', at: null });
});

test.each([
  ['Sept. 18, 2026', '2026-09-18'],
  ['1. März 2026', '2026-03-01'],
  ['1. Mrz 26', '2026-03-01'],
  ['5 Mai 2026', '2026-05-05'],
  ['August 21st, 2026', '2026-08-21'],
  ['Do, 24. Dez. 2026', '2026-12-24'],
])('%s names its month', (text, day) => {
  expect(readDate(text, 'monthFirst').day).toBe(day);
});

test.each([
  ['Oct. 3, 2026, 6:30 PM', local(18, 30)],
  ['Oct. 3, 2026, 6 p.m.', local(18, 0)],
  ['Oct. 3, 2026, noon', local(12, 0)],
  ['Oct. 3, 2026, midnight', local(0, 0)],
  ['3.10.2026 um 9:05 Uhr', local(9, 5)],
  ['2026/10/03 6:30:15 PM GMT+2', local(18, 30, 15)],
  ['2026-10-03T18:30:15', local(18, 30, 15)],
  ['2026-10-02T23:30:00.000Z', local(1, 30)],
  ['2026-10-03 12:00:00+0100', local(13, 0)],
])('%s has a time', (text, at) => {
  expect(readDate(text, 'dayFirst')).toEqual({ day: '2026-10-03', at });
});

test.each([
  '30.02.2026',
  '3.10.',
  '26-10-03',
  '2-1-1',
  '3.10.202',
  '2026-10-03 25:00',
  '2026-10-03 18:61',
  'soon',
  '7',
])('%s is no date', (text) => expect(readDate(text, 'dayFirst')).toBeNull());

describe('the order of day and month', () => {
  test('is settled for the whole column by one date', () => {
    expect(findDateOrder(['03/04/2026', '17/04/2026'])).toEqual({ order: 'dayFirst', doubt: null });
    expect(findDateOrder(['3/4/26', '4/17/26'])).toEqual({ order: 'monthFirst', doubt: null });
  });

  test('is asked for when nothing settles it, or the dates disagree', () => {
    const days = { dayFirst: '2026-04-03', monthFirst: '2026-03-04' };
    const open = { order: null, doubt: { text: '03/04/2026', days } };
    expect(findDateOrder(['04/04/2026', '03/04/2026'])).toEqual(open);
    expect(findDateOrder(['17/04/2026', '04/17/2026', '03/04/2026'])).toEqual(open);
  });

  test('is day first for dots until the player says otherwise', () => {
    expect(findDateOrder(['03.04.2026'])).toMatchObject({ order: 'dayFirst', doubt: {} });
  });

  test('is not asked for when it makes no difference', () => {
    expect(findDateOrder(['2026-03-04', '4 Mar 2026', '04/04/2026', '']).doubt).toBeNull();
  });
});
