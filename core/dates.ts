import { z } from 'zod';

/** A calendar day as YYYY-MM-DD, with no time zone. Such strings sort by date. */
export const calendarDateSchema = z.iso.date();

const DAY_MS = 86_400_000;

export function utcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** The day on the device's own calendar. */
export function localDate(instant: Date): string {
  return utcDate(new Date(instant.getTime() - instant.getTimezoneOffset() * 60_000));
}

export function addDays(date: string, days: number): string {
  return utcDate(new Date(Date.parse(date) + days * DAY_MS));
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
