import { afterEach, expect, test, vi } from 'vitest';
import { addDays, daysBetween, localDate } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Tokyo', '2027-03-10'],
  ['America/Los_Angeles', '2027-03-09'],
])('2027-03-09T23:30Z in %s is %s', (zone, date) => {
  vi.stubEnv('TZ', zone);
  expect(localDate(new Date('2027-03-09T23:30Z'))).toBe(date);
});

test('days are counted across months and leap years', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-12-31', '2028-03-01')).toBe(61);
});
