import { useMemo } from 'react';
import type { Level } from '@core/level';
import {
  DEFAULT_SETTINGS,
  settingRecordSchema,
  type SettingName,
  type SettingRecord,
  type Settings,
} from '@core/records';
import { Collection, useRecords, useRecordValue } from './collection';

export const settings = new Collection('setting', settingRecordSchema);

function valueOf<Name extends SettingName>(name: Name, record: SettingRecord | undefined): Settings[Name] {
  return record ? (record.value as Settings[Name]) : DEFAULT_SETTINGS[name];
}

export function getSetting<Name extends SettingName>(name: Name): Settings[Name] {
  return valueOf(name, settings.get(name));
}

export function setSetting<Name extends SettingName>(name: Name, value: Settings[Name]): boolean {
  return settings.put({ id: name, value });
}

export function useSetting<Name extends SettingName>(name: Name): Settings[Name] {
  return useRecordValue(settings, name, record => valueOf(name, record));
}

export function useSettings(): Settings {
  const records = useRecords(settings);
  return useMemo(
    () => ({ ...DEFAULT_SETTINGS, ...Object.fromEntries(records.map(({ id, value }) => [id, value])) }),
    [records],
  );
}

/** N5 until a level is chosen, since a link can open a story before onboarding. */
export function useLevel(): Level {
  return useSetting('level') ?? 'N5';
}
