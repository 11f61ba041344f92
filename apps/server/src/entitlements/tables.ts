import type { Plan, StoreName } from '@core/premium';
import { boolean, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

/** A store purchase that a user has shown. Several users may hold the same one, and then share its usage. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A hash of the purchase's first id, which stays the same through renewals and changes of plan. */
    purchaseKey: text('purchase_key').notNull(),
    store: text().$type<StoreName>().notNull(),
    reference: text().notNull(),
    plan: text().$type<Plan>().notNull(),
    active: boolean().notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }),
    checkedAt: timestamp('checked_at', { withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.purchaseKey] })],
);
export type Subscription = typeof subscriptions.$inferSelect;

/** It names no user, and outlives an account until its month ends, so that starting afresh doesn't reset it. */
export const usage = pgTable(
  'usage',
  {
    purchaseKey: text('purchase_key').notNull(),
    month: text().notNull(),
    generations: integer().notNull().default(0),
    deepDives: integer('deep_dives').notNull().default(0),
  },
  table => [primaryKey({ columns: [table.purchaseKey, table.month] })],
);
