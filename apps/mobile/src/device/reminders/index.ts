import { createReminders } from './createReminders';
import { notifier } from './notifier';
import type { Notifier, Reminders } from './types';

let current = notifier && createReminders(notifier);

/** Undefined where reminders cannot be shown. */
export function getReminders(): Reminders | undefined {
  return current;
}

/** For tests and the demo. Call it before the app is rendered. */
export function installNotifier(replacement: Notifier | undefined): void {
  current = replacement && createReminders(replacement);
}
