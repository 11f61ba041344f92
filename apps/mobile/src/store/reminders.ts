import {
  reminderLogSchema,
  reminderSettingsSchema,
  type ReminderHistory,
  type ReminderSettings,
} from '@core/reminders';
import { Collection, useRecord } from './collection';

export const reminderSettings = new Collection('reminder-settings', reminderSettingsSchema);
export const reminderLog = new Collection('reminder-log', reminderLogSchema);

const DEFAULTS: ReminderSettings = {
  id: 'device',
  updatedAt: 0,
  reminderEnabled: false,
  reminderTime: '19:00',
  reminderDays: [1, 4],
  remindersPaused: false,
  permissionRefused: false,
  lastOpenedAt: 0,
};

export function getReminderSettings(): ReminderSettings {
  return reminderSettings.get(DEFAULTS.id) ?? DEFAULTS;
}

export function useReminderSettings(): ReminderSettings {
  return useRecord(reminderSettings, DEFAULTS.id) ?? DEFAULTS;
}

/** Writes only if something differs, since planning both follows and changes these settings. */
export function changeReminderSettings(changes: Partial<ReminderSettings>): boolean {
  const before = getReminderSettings();
  const after = { ...before, ...changes };
  return JSON.stringify(after) === JSON.stringify(before) || reminderSettings.put(after);
}

export function reminderHistory(now: number): ReminderHistory {
  return {
    sentAt: reminderLog.all().map(entry => entry.sentAt),
    lastOpenedAt: getReminderSettings().lastOpenedAt,
    now,
  };
}
