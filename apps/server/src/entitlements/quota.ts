import { type Allowance, MONTHLY_LIMITS, type Usage, usageMonth } from '@core/premium';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { ApiError } from '../http/errors';
import { usage } from './tables';

export interface Charge {
  purchaseKey: string;
  month: string;
  allowance: Allowance;
}

const counterOf = ({ purchaseKey, month }: Omit<Charge, 'allowance'>) =>
  and(eq(usage.purchaseKey, purchaseKey), eq(usage.month, month));

export function quotaReached(): ApiError {
  return new ApiError(429, 'quota_reached', "This month's allowance is used up.");
}

/** One statement, so that parallel requests in any number of processes can't pass the limit. */
export async function reserve(tx: Database, { purchaseKey, month, allowance }: Charge): Promise<void> {
  const counted = await tx
    .insert(usage)
    .values({ purchaseKey, month, [allowance]: 1 })
    .onConflictDoUpdate({
      target: [usage.purchaseKey, usage.month],
      set: { [allowance]: sql`${usage[allowance]} + 1` },
      setWhere: lt(usage[allowance], MONTHLY_LIMITS[allowance]),
    })
    .returning();
  if (counted.length === 0) throw quotaReached();
}

export async function refund(tx: Database, charge: Charge): Promise<void> {
  await tx
    .update(usage)
    .set({ [charge.allowance]: sql`${usage[charge.allowance]} - 1` })
    .where(counterOf(charge));
}

export async function usageOf(db: Database, purchaseKey: string, now: Date): Promise<Usage> {
  const month = usageMonth(now);
  const [row] = await db.select().from(usage).where(counterOf({ purchaseKey, month }));
  return { month, generations: row?.generations ?? 0, deepDives: row?.deepDives ?? 0 };
}

export async function forgetPastMonths(db: Database, now: Date): Promise<void> {
  await db.delete(usage).where(lt(usage.month, usageMonth(now)));
}
