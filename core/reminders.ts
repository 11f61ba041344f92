import { z } from 'zod';
import { daysBetween, localDate } from './dates';
import { instantSchema, stampSchema } from './records';

export const REMINDERS_PER_WEEK = 2;
export const UNANSWERED_BEFORE_PAUSE = 2;

/** These stay on the device: each phone reminds on its own schedule. */
export const reminderSettingsSchema = stampSchema.extend({
  reminderEnabled: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  /** 0 is Sunday. */
  reminderDays: z.array(z.int().min(0).max(6)).max(REMINDERS_PER_WEEK),
  remindersPaused: z.boolean(),
  permissionRefused: z.boolean(),
  lastOpenedAt: instantSchema,
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

/** Written when a reminder is scheduled, since iOS reports no delivery: once `sentAt` has passed, it counts as sent. */
export const reminderLogSchema = stampSchema.extend({ sentAt: instantSchema, storyId: z.uuid(), opened: z.boolean() });
export type ReminderLog = z.infer<typeof reminderLogSchema>;

export interface ReminderHistory {
  /** When reminders were or will be sent. Those after `now` are ignored, as a new plan replaces them. */
  sentAt: readonly number[];
  lastOpenedAt: number;
  now: number;
}

function remindersLeft({ sentAt, lastOpenedAt, now }: ReminderHistory): number {
  return UNANSWERED_BEFORE_PAUSE - sentAt.filter(at => at > lastOpenedAt && at <= now).length;
}

export function isPaused(history: ReminderHistory): boolean {
  return remindersLeft(history) <= 0;
}

export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** A device refuses a time that has passed by the moment it is asked. */
const LEAD_MS = 2000;
const DAYS_SEARCHED = 28;

function fitsAfter(earlier: readonly number[], at: number): boolean {
  const daysAgo = earlier.map(sent => daysBetween(localDate(new Date(sent)), localDate(new Date(at))));
  return !daysAgo.includes(0) && daysAgo.filter(days => days < 7).length < REMINDERS_PER_WEEK;
}

/**
 * The next reminders, in local time. Only as many are planned as may go unanswered, which is how the pause works
 * while the app is closed. Any seven calendar days hold at most two, counting those sent under earlier settings.
 */
export function planReminders(days: readonly number[], time: string, history: ReminderHistory): number[] {
  const { hour, minute } = parseTime(time);
  const today = new Date(history.now);
  const sent = history.sentAt.filter(at => at <= history.now);
  const planned: number[] = [];
  for (let ahead = 0; ahead < DAYS_SEARCHED && planned.length < remindersLeft(history); ahead++) {
    const moment = new Date(today.getFullYear(), today.getMonth(), today.getDate() + ahead, hour, minute);
    const at = moment.getTime();
    if (days.includes(moment.getDay()) && at > history.now + LEAD_MS && fitsAfter([...sent, ...planned], at))
      planned.push(at);
  }
  return planned;
}
