import type { Shop } from './types';

/** A browser has no app store. */
export const storeShop: Shop | undefined = undefined;
