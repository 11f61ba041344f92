import { z } from 'zod';
import { instantSchema } from './records';

export const PLANS = ['monthly', 'annual'] as const;
export const planSchema = z.enum(PLANS);
export type Plan = z.infer<typeof planSchema>;

/** The same in the App Store and on Google Play. */
export const PRODUCT_IDS: Record<Plan, string> = { monthly: 'premium_monthly', annual: 'premium_annual' };

export function planOf(productId: string | null | undefined): Plan | undefined {
  return PLANS.find(plan => PRODUCT_IDS[plan] === productId);
}

/** For each store purchase, in each UTC month. */
export const MONTHLY_LIMITS = { generations: 30, deepDives: 100 } as const;
export type Allowance = keyof typeof MONTHLY_LIMITS;

export function usageMonth(instant: Date): string {
  return instant.toISOString().slice(0, 7);
}

/** The first instant of the next UTC month. */
export function usageResetsAt(instant: Date): Date {
  return new Date(Date.UTC(instant.getUTCFullYear(), instant.getUTCMonth() + 1));
}

export const usageSchema = z.object({ month: z.string(), generations: z.int(), deepDives: z.int() });
export type Usage = z.infer<typeof usageSchema>;

/** `token` is the App Store's signed transaction or Google Play's purchase token. Only the demo knows `local`. */
export const purchaseProofSchema = z.object({
  store: z.enum(['apple', 'google', 'local']),
  token: z.string().regex(/^[\w-][\w.-]{0,19999}$/, 'is not a purchase token'),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type StoreName = PurchaseProof['store'];

/** After a lapse, `plan` and `expiresAt` describe the subscription that ended. */
export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: planSchema.nullable(),
  expiresAt: instantSchema.nullable(),
  checkedAt: instantSchema,
  usage: usageSchema.optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function noEntitlement(now: number): Entitlement {
  return { premium: false, plan: null, expiresAt: null, checkedAt: now };
}

export const HOUR_MS = 3_600_000;
export const RECHECK_AFTER_MS = 24 * HOUR_MS;
export const GRACE_MS = 72 * HOUR_MS;

type Checked = Pick<Entitlement, 'premium' | 'expiresAt' | 'checkedAt'>;

/** The last answer holds for three days while checks fail. A clock put back gains no more than that again. */
export function grantsPremium({ premium, checkedAt }: Checked, now: number): boolean {
  return premium && Math.abs(now - checkedAt) <= GRACE_MS;
}

/** A subscription that was due to end may have renewed or lapsed since, and only its store knows which. */
export function isCheckDue({ premium, expiresAt, checkedAt }: Checked, now: number, every = RECHECK_AFTER_MS): boolean {
  return Math.abs(now - checkedAt) >= every || (premium && expiresAt !== null && expiresAt <= now);
}
