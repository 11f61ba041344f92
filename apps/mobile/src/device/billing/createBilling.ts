import { noEntitlement, type Entitlement } from '@core/premium';
import { ApiError } from '../../api/client';
import { fetchEntitlement, submitPurchase } from '../../api/premium';
import { cachedEntitlement, cacheEntitlement } from '../../store/entitlement';
import { currentUser } from '../../store/session';
import type { Billing, Receipt, Shop } from './types';

const UNCONFIRMED =
  "Your purchase went through but isn't confirmed yet. It unlocks once it is, or choose Restore Purchases.";

/** An answer that arrives after a sign-out is not this device's any more. */
function keep(entitlement: Entitlement): Entitlement {
  return currentUser() ? cacheEntitlement(entitlement) : entitlement;
}

async function confirm(receipt: Receipt): Promise<Entitlement> {
  const entitlement = keep(await submitPurchase(receipt.proof));
  // If this fails the store offers the receipt again.
  await receipt.finish().catch(() => undefined);
  return entitlement;
}

async function confirmAll(receipts: Receipt[]): Promise<Entitlement | undefined> {
  let entitlement: Entitlement | undefined;
  for (const receipt of receipts) entitlement = await confirm(receipt);
  return entitlement;
}

async function askServer(): Promise<Entitlement> {
  try {
    if (currentUser()) return await fetchEntitlement();
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) throw error;
  }
  return noEntitlement(Date.now());
}

function settle(entitlement: Entitlement): Entitlement {
  return cachedEntitlement() ? cacheEntitlement(entitlement) : keep(entitlement);
}

/** Only the server's word grants Premium: a shop supplies the proof. */
export function createBilling(shop: Shop): Billing {
  return {
    getPlans: shop.plans,
    manage: shop.manage,

    async purchase(plan) {
      // From here on every launch checks, so a payment that completes later is still found.
      if (!cachedEntitlement()) cacheEntitlement(noEntitlement(Date.now()));
      const bought = await shop.buy(plan);
      if (typeof bought === 'string') return bought;
      const entitlement = await confirm(bought).catch(() => undefined);
      if (!entitlement?.premium) throw new Error(UNCONFIRMED);
      return 'purchased';
    },

    async restore() {
      return (await confirmAll(await shop.owned(true))) ?? settle(await askServer());
    },

    async currentEntitlement() {
      const known = await askServer();
      // Where the server already knows the purchase, its answer stands without the store's.
      const owned = await shop.owned(false).catch((error: unknown) => {
        if (known.plan === null && cachedEntitlement()?.premium) throw error;
        return [];
      });
      return (await confirmAll(owned.filter(receipt => receipt.unfinished || !known.premium))) ?? settle(known);
    },

    watch: () => shop.onReceipt(receipt => void confirm(receipt).catch(() => undefined)),
  };
}
