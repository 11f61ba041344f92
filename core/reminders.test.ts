import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { daysBetween, localDate } from './dates';
import { isPaused, planReminders } from './reminders';

const MONDAY = 1;
const THURSDAY = 4;
const HOUR = 3_600_000;
const january = (day: number, hour: number): number => new Date(2027, 0, day, hour).getTime();

afterEach(() => vi.unstubAllEnvs());

test('plans the next two chosen days', () => {
  const now = january(6, 12);
  expect(planReminders([MONDAY, THURSDAY], '19:00', { sentAt: [], lastOpenedAt: now, now })).toEqual([
    january(7, 19),
    january(11, 19),
  ]);
});

test('plans one after one went unanswered, and none after two', () => {
  const history = { sentAt: [january(7, 19), january(11, 19)], lastOpenedAt: january(6, 12) };
  expect(planReminders([MONDAY, THURSDAY], '19:00', { ...history, now: january(8, 0) })).toEqual([january(11, 19)]);
  expect(planReminders([MONDAY, THURSDAY], '19:00', { ...history, now: january(12, 0) })).toEqual([]);
  expect([january(8, 0), january(12, 0)].map(now => isPaused({ ...history, now }))).toEqual([false, true]);
});

test('changing the days or the time gives no third reminder in a week, and no second in a day', () => {
  const now = january(7, 20);
  const open = { lastOpenedAt: now, now };
  expect(planReminders([5, 6], '19:00', { ...open, sentAt: [january(4, 19), january(7, 19)] })).toEqual([
    january(15, 19),
    january(16, 19),
  ]);
  expect(planReminders([THURSDAY], '21:00', { ...open, sentAt: [january(7, 19)] })[0]).toBe(january(14, 21));
});

test('keeps the hour on the clock across daylight saving', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const now = Date.parse('2027-03-10T12:00Z');
  expect(planReminders([MONDAY, THURSDAY], '19:00', { sentAt: [], lastOpenedAt: now, now })).toEqual([
    Date.parse('2027-03-12T00:00Z'),
    Date.parse('2027-03-15T23:00Z'),
  ]);
});

const ZONES = [
  'UTC',
  'Asia/Tokyo',
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
];
const visit = fc.record({
  hoursLater: fc.integer({ min: 1, max: 300 }),
  opened: fc.boolean(),
  days: fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1, maxLength: 2 }),
  time: fc.constantFrom('00:00', '00:30', '02:30', '08:00', '19:00', '23:59'),
});

test('in any zone and under any changes, seven days hold at most two reminders, and two unanswered are the last', () => {
  const visits = fc.array(visit, { minLength: 10, maxLength: 40 });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), fc.integer({ min: 0, max: 365 }), visits, (zone, startDay, steps) => {
      vi.stubEnv('TZ', zone);
      let now = Date.UTC(2027, 0, startDay);
      let lastOpenedAt = now;
      let sentAt: number[] = [];
      for (const { hoursLater, opened, days, time } of steps) {
        now += hoursLater * HOUR;
        if (opened) lastOpenedAt = now;
        const planned = planReminders(days, time, { sentAt, lastOpenedAt, now });
        sentAt = [...sentAt.filter(at => at <= now), ...planned];
        expect(sentAt.filter(at => at > lastOpenedAt)).toHaveLength(2);
        expect(planned.every(at => at > now && days.includes(new Date(at).getDay()))).toBe(true);
      }
      const dates = sentAt.map(at => localDate(new Date(at)));
      dates.slice(2).forEach((date, nth) => expect(daysBetween(dates[nth]!, date)).toBeGreaterThanOrEqual(7));
    }),
    { seed: 7 },
  );
});
