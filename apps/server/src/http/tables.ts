import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const rateCounts = pgTable(
  'rate_counts',
  {
    key: text().primaryKey(),
    count: integer().notNull(),
    resetsAt: timestamp('resets_at', { withTimezone: true }).notNull(),
  },
  table => [index('rate_counts_reset').on(table.resetsAt)],
);
