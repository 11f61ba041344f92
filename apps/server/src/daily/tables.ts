import { date, pgTable, text } from 'drizzle-orm/pg-core';

/** Append-only, with no gaps between the first day and the last. */
export const calendar = pgTable('calendar', {
  date: date().primaryKey(),
  edition: text().notNull(),
});
export type CalendarDay = typeof calendar.$inferSelect;
