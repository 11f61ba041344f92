import { Platform } from 'react-native';
import * as iap from 'react-native-iap';
import { GRACE_MS, type Entitlement } from '@core/premium';
import { FRESH_DEMO, type LocalStore } from '@core/premiumDemo';
import { sampleId } from '../../../jest/sampleStory';
import { Refusal, serve } from '../../../jest/server';
import { cachedEntitlement, isPremium } from '../../store/entitlement';
import { refreshEntitlement } from '.';
import { createBilling } from './createBilling';
import { createLocalShop } from './localShop';
import { storeShop } from './storeShop';

const ACTIVE: Entitlement = { premium: true, plan: 'monthly', expiresAt: 4e12, checkedAt: 1 };
const GUEST = { token: 't'.repeat(43), user: { id: sampleId(9), guest: true, email: null } };
const DOWN = new Refusal(503, { code: 'store_unavailable', message: 'Down.' });

const server = (answer: unknown = ACTIVE) =>
  serve({ '/v1/auth/guest': GUEST, '/v1/purchases': answer, '/v1/entitlement': answer });

afterEach(() => jest.restoreAllMocks());

describe('with the local store', () => {
  function localBilling(settings: Partial<LocalStore> = {}) {
    const store: LocalStore = { ...FRESH_DEMO, ...settings };
    const ledger = { read: async () => store, change: async (change: object) => Object.assign(store, change) };
    return { store, billing: createBilling(createLocalShop(ledger, () => undefined)) };
  }

  it('sends nothing for a learner who never went to buy, or who cancels', async () => {
    const calls = server();
    await refreshEntitlement();
    expect(await localBilling({ checkout: 'cancelled' }).billing.purchase('monthly')).toBe('cancelled');
    await expect(localBilling({ checkout: 'fails' }).billing.purchase('monthly')).rejects.toThrow("couldn't complete");
    expect([calls, isPremium()]).toEqual([[], false]);
  });

  it('keeps Premium through three days of failed checks and no longer', async () => {
    const { billing } = localBilling({ storeDelayMs: 20 });
    server();
    await billing.purchase('monthly');
    const { checkedAt } = cachedEntitlement()!;
    server(DOWN);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(checkedAt + GRACE_MS);
    await expect(billing.currentEntitlement()).rejects.toThrow();
    expect(isPremium()).toBe(true);
    clock.mockReturnValue(checkedAt + GRACE_MS + 1);
    expect(isPremium()).toBe(false);
  });

  it('locks at once on a confirmed lapse', async () => {
    const { billing, store } = localBilling();
    server();
    await billing.purchase('monthly');
    store.subscription!.expiresAt = 1;
    server({ ...ACTIVE, premium: false });
    await billing.currentEntitlement();
    expect(isPremium()).toBe(false);
  });
});

describe('with Google Play', () => {
  const billing = createBilling(storeShop!);
  const mocked = jest.mocked(iap);
  const offer = (token: string, displayPrice: string, phases: number) => ({
    displayPrice,
    offerTokenAndroid: token,
    pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
  });
  const purchase = (purchaseState: string) =>
    ({
      productId: 'premium_monthly',
      purchaseState,
      purchaseToken: 'play',
      isAcknowledgedAndroid: false,
    }) as iap.Purchase;
  let deliver: (bought: iap.Purchase) => void;
  let refuse: (error: never) => void;
  const checkoutEnds = (end: () => void) =>
    mocked.requestPurchase.mockImplementation(async () => (setTimeout(end), null));

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mocked.finishTransaction.mockReset().mockResolvedValue();
    mocked.purchaseUpdatedListener.mockImplementation(listener => ((deliver = listener), { remove: jest.fn() }));
    mocked.purchaseErrorListener.mockImplementation(listener => ((refuse = listener), { remove: jest.fn() }));
    const subscriptionOffers = [offer('trial', 'Free', 2), offer('base', '¥700', 1)];
    mocked.fetchProducts.mockResolvedValue([
      { id: 'premium_monthly', platform: 'android', subscriptionOffers },
    ] as never);
  });

  it('sells the base plan, and finishes the purchase once the server has verified it', async () => {
    const calls = server();
    checkoutEnds(() => deliver(purchase('purchased')));
    expect(await billing.getPlans()).toMatchObject([{ plan: 'monthly', price: '¥700' }]);
    expect(await billing.purchase('monthly')).toBe('purchased');
    expect(mocked.requestPurchase.mock.lastCall).toMatchObject([
      { request: { google: { subscriptionOffers: [{ sku: 'premium_monthly', offerToken: 'base' }] } } },
    ]);
    expect(JSON.parse(calls.at(-1)!.data)).toEqual({ store: 'google', token: 'play' });
    expect([isPremium(), mocked.finishTransaction.mock.calls.length]).toEqual([true, 1]);
  });

  it('grants nothing on pending or cancelled', async () => {
    const calls = server();
    checkoutEnds(() => deliver(purchase('pending')));
    expect(await billing.purchase('monthly')).toBe('pending');
    checkoutEnds(() => refuse({ code: iap.ErrorCode.UserCancelled } as never));
    expect(await billing.purchase('monthly')).toBe('cancelled');
    expect([calls, isPremium()]).toEqual([[], false]);
  });

  it('leaves a purchase unfinished while the server is down, and confirms it at the next check', async () => {
    server(DOWN);
    checkoutEnds(() => deliver(purchase('purchased')));
    await expect(billing.purchase('monthly')).rejects.toThrow("isn't confirmed yet");
    expect(mocked.finishTransaction).not.toHaveBeenCalled();

    server();
    mocked.getAvailablePurchases.mockResolvedValue([purchase('purchased')]);
    await refreshEntitlement();
    expect([isPremium(), mocked.finishTransaction.mock.calls.length]).toEqual([true, 1]);
  });
});
