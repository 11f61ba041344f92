import { MONTHLY_LIMITS, usageMonth, usageResetsAt, type Allowance, type Entitlement } from '@core/premium';
import { ApiError } from '../../api/client';

export const NEEDS_CONNECTION = 'Needs a connection.';

const NAMES: Record<Allowance, string> = { generations: 'stories', deepDives: 'Deep Dives' };

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function choices<Value extends string>(values: readonly Value[]): { value: Value; label: string }[] {
  return values.map(value => ({ value, label: capitalised(value) }));
}

export function dayOf(instant: number | Date): string {
  return new Date(instant).toLocaleDateString('en-GB', { day: 'numeric', month: 'long', year: 'numeric' });
}

export function allowanceLeft({ usage }: Pick<Entitlement, 'usage'>, allowance: Allowance): string {
  const limit = MONTHLY_LIMITS[allowance];
  const used = usage?.month === usageMonth(new Date()) ? usage[allowance] : 0;
  return `${limit - used} of ${limit} ${NAMES[allowance]} left this month`;
}

export function failureMessage(error: Error, allowance: Allowance): string {
  if (!(error instanceof ApiError)) return error.message;
  if (error.code === 'quota_reached') {
    const spent = `You've used all ${MONTHLY_LIMITS[allowance]} ${NAMES[allowance]} for this month.`;
    return `${spent} You get more on ${dayOf(usageResetsAt(new Date()))}.`;
  }
  if (error.code === 'topic_refused') return "We can't write about that topic. Try another. This didn't count.";
  if (error.code === 'generation_unavailable') return "The service is unavailable. Try again later. This didn't count.";
  return (error.status ?? 0) >= 500 ? 'The service is unavailable. Try again later.' : error.message;
}
