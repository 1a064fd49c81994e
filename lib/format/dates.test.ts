import { sortRounds } from '@/lib/golf/round';

import {
  formatDate,
  formatMonth,
  formatRelativeDate,
  formatWeekdayAndDay,
  getCalendarDate,
  getLocalNoon,
} from './dates';

const DAYLIGHT_SAVING_DAYS = ['2026-03-08', '2026-04-05', '2026-09-06', '2026-09-27', '2026-11-01'];

test.each([
  ['America/Chicago', '2026-05-02T00:30:00Z'],
  ['America/Los_Angeles', '2026-05-02T06:59:00Z'],
  ['Pacific/Auckland', '2026-04-30T19:00:00Z'],
  ['Asia/Kolkata', '2026-04-30T18:31:00Z'],
])('in %s, the instant %s is 1 May', (timeZone, instant) => {
  globalThis.setTimeZone(timeZone);
  expect(getCalendarDate(new Date(instant))).toBe('2026-05-01');
});

// America/Santiago skips midnight on 2026-09-06.
describe.each(['America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata', 'America/Santiago'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => globalThis.setTimeZone(timeZone));

    test('a stored date shows as the same day', () => {
      expect([formatWeekdayAndDay('2026-05-01'), formatMonth('2026-05-01')]).toEqual([
        'Fri, May 1',
        'May 2026',
      ]);
    });

    test('a date passes through the picker unchanged on daylight-saving days', () => {
      expect(DAYLIGHT_SAVING_DAYS.map(getLocalNoon).map(getCalendarDate)).toEqual(DAYLIGHT_SAVING_DAYS);
    });

    test.each([
      ['2026-03-08', '2026-03-09'],
      ['2026-09-06', '2026-09-07'],
      ['2026-09-27', '2026-09-28'],
      ['2026-11-01', '2026-11-02'],
    ])('%s is yesterday on %s', (date, today) => {
      expect(formatRelativeDate(date, today)).toMatch(/^Yesterday/);
    });

    test('rounds sort by date, then createdAt, then id', () => {
      const rounds = [
        { id: 'd', date: '2026-03-09', createdAt: '2026-01-01T00:00:00.000Z' },
        { id: 'c', date: '2026-03-08', createdAt: '2026-04-02T00:00:00.000Z' },
        { id: 'b', date: '2026-03-08', createdAt: '2026-04-02T00:00:00.000Z' },
        { id: 'z', date: '2026-03-08', createdAt: '2026-04-01T00:00:00.000Z' },
      ];
      expect(sortRounds(rounds).map((round) => round.id)).toEqual(['z', 'b', 'c', 'd']);
    });
  },
);

test('a date in another year shows its year', () => {
  expect(formatDate('2025-12-31', '2026-01-01')).toBe('Dec 31, 2025');
});
