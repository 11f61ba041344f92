import { addDays } from '@core/dates';
import type { CalendarDay } from './tables';

const DAYS_BEFORE_FIRST_START = 7;

/**
 * The days to append so that the calendar reaches `through`. Each takes the first edition never published, or else
 * the one unseen longest.
 */
export function planDays(
  published: readonly CalendarDay[],
  editions: readonly string[],
  today: string,
  through: string,
): CalendarDay[] {
  const lastRun = new Map(published.map(day => [day.edition, day.date]));
  const queue = editions.toSorted((a, b) => (lastRun.get(a) ?? '').localeCompare(lastRun.get(b) ?? ''));
  const last = published.at(-1)?.date;
  const planned: CalendarDay[] = [];
  let date = last ? addDays(last, 1) : addDays(today, -DAYS_BEFORE_FIRST_START);
  for (; date <= through; date = addDays(date, 1))
    planned.push({ date, edition: queue[planned.length % queue.length]! });
  return planned;
}
