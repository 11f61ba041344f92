import type { Entitlement, Plan, PurchaseProof } from '@core/premium';
import type { Unsubscribe } from '../../store/signal';

export interface PlanOffer {
  plan: Plan;
  /** The amount billed each period, as the store writes it. */
  price: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Failures reject with an error whose message is meant for the learner. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
  manage(): Promise<void>;
  /** Confirms what the store delivers by itself, such as a renewal or an approved payment. */
  watch(): Unsubscribe;
}

export interface Receipt {
  proof: PurchaseProof;
  /** The store waits to hear that it was delivered. Google Play refunds it after three days. */
  unfinished: boolean;
  finish(): Promise<unknown>;
}

/** What differs between the app stores and the local one. */
export interface Shop {
  plans(): Promise<PlanOffer[]>;
  buy(plan: Plan): Promise<Receipt | 'pending' | 'cancelled'>;
  /** Paid subscriptions. `refresh` asks the store's servers, and may prompt for a password. */
  owned(refresh: boolean): Promise<Receipt[]>;
  manage(): Promise<void>;
  onReceipt(listener: (receipt: Receipt) => void): Unsubscribe;
}
