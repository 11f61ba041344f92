import { isDemo } from '../billing/isDemo';
import { createReminders } from './createReminders';
import { createLocalNotifier } from './localNotifier';
import { notifier } from './notifier';
import type { Notifier, Reminders } from './types';

let current = isDemo ? createReminders(createLocalNotifier()) : notifier && createReminders(notifier);

/** Undefined where reminders cannot be shown. */
export function getReminders(): Reminders | undefined {
  return current;
}

/** For tests. Call it before the app is rendered. */
export function installNotifier(replacement: Notifier | undefined): void {
  current = replacement && createReminders(replacement);
}
