import { afterEach, expect, test, vi } from 'vitest';
import {
  formatAgo,
  formatDateTime,
  formatDay,
  formatDistance,
  formatDuration,
  formatNearDay,
  formatNumber,
  formatRange,
  formatSize,
  formatTime,
} from '~/lib/format';
import { i18n } from '~/lib/i18n';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

afterEach(async () => {
  vi.unstubAllEnvs();
  await i18n.changeLanguage('en-GB');
});

test.each([
  ['Pacific/Pago_Pago', 660],
  ['Asia/Kathmandu', -345],
  ['Pacific/Kiritimati', -840],
])('a phone in %s shows the same days, and the site’s times', (zone, offset) => {
  vi.stubEnv('TZ', zone);
  expect(new Date('2027-03-14').getTimezoneOffset()).toBe(offset);

  expect(formatDay('2027-03-14')).toBe('Sun 14 Mar 2027');
  expect(formatTime('2027-03-28T00:59:00Z', 'Europe/London')).toBe('00:59');
  expect(formatTime('2027-03-28T01:00:00Z', 'Europe/London')).toBe('02:00');
  expect(formatDateTime('2027-06-30T23:30:00Z', 'Europe/London')).toBe('1 Jul 2027, 00:30');
});

test('near days have names, and only another year is written out', () => {
  const days = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03'];
  expect(days.map((day) => formatNearDay(day, '2027-01-01'))).toEqual([
    'Wed 30 Dec 2026',
    'Yesterday',
    'Today',
    'Tomorrow',
    'Sun 3 Jan',
  ]);
});

test('an age is never negative or rounded up', () => {
  const ages = [-HOUR, MINUTE - 1, HOUR - 1, HOUR, 47 * HOUR, 48 * HOUR];
  expect(ages.map((age) => formatAgo(0, age))).toEqual([
    'just now',
    'just now',
    '59 min ago',
    '1 h ago',
    '1 day ago',
    '2 days ago',
  ]);
});

test('amounts change unit at their edges', () => {
  expect([-1, HOUR - 1, 7 * HOUR, 25 * HOUR + 40 * MINUTE].map(formatDuration)).toEqual([
    '0 min',
    '59 min',
    '7 h',
    '25 h 40 min',
  ]);
  expect([999.4, 999.5, 1_240, 2_500_000].map(formatDistance)).toEqual([
    '999 m',
    '1 km',
    '1.2 km',
    '2,500 km',
  ]);
  expect([1, 1024 ** 2 - 1, 250 * 1024 ** 2, 1024 ** 3].map(formatSize)).toEqual([
    '1 kB',
    '1 MB',
    '250 MB',
    '1 GB',
  ]);
});

test.each([
  ['en-GB', 'Wed 4 Aug 2027', 'August 2027', '1234.5678', '1.2 km', 'From 0 to 19.5'],
  ['en-US', 'Wed, Aug 4, 2027', 'August 2027', '1234.5678', '1.2 km', 'From 0 to 19.5'],
  ['es-ES', 'mié 4 ago 2027', 'agosto de 2027', '1234,5678', '1,2 km', 'De 0 a 19,5'],
  ['es-MX', 'mié 4 ago 2027', 'agosto de 2027', '1234.5678', '1.2 km', 'De 0 a 19.5'],
])('%s has its own dates and numbers, and never rounds a reading', async (locale, ...shown) => {
  await i18n.changeLanguage(locale);
  expect([
    formatDay('2027-08-04'),
    formatDay('2027-08-04', 'month'),
    formatNumber(1234.5678),
    formatDistance(1_240),
    formatRange('range', 0, 19.5),
  ]).toEqual(shown);
});
