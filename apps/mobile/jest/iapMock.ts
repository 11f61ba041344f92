export const { ErrorCode } = jest.requireActual('../node_modules/react-native-iap/src/types');

export const initConnection = jest.fn(async () => true);
export const fetchProducts = jest.fn(async () => []);
export const requestPurchase = jest.fn(async () => null);
export const finishTransaction = jest.fn(async () => undefined);
export const restorePurchases = jest.fn(async () => undefined);
export const getAvailablePurchases = jest.fn(async () => []);
export const deepLinkToSubscriptions = jest.fn(async () => undefined);
export const purchaseUpdatedListener = jest.fn();
export const purchaseErrorListener = jest.fn();
