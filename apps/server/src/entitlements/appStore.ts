import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { HOUR_MS, planOf } from '@core/premium';
import { InvalidPurchase, type Verifier } from './verifier';

export interface AppStoreConfig {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
}

export interface AppStoreEnvironment {
  name: Environment;
  client: AppStoreServerAPIClient;
  signatures: SignedDataVerifier;
}

/** App Review and TestFlight buy in the sandbox. Xcode's environments skip signature checks, so they are never used. */
export function appStoreEnvironments(config: AppStoreConfig, checksRevocation = true): AppStoreEnvironment[] {
  const { bundleId, appId, issuerId, keyId, privateKey, rootCertificates } = config;
  return [Environment.PRODUCTION, Environment.SANDBOX].map(name => ({
    name,
    client: new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, name),
    signatures: new SignedDataVerifier(rootCertificates, checksRevocation, name, bundleId, appId),
  }));
}

export function appStoreVerifier(environments: AppStoreEnvironment[]): Verifier {
  return {
    recheckAfterMs: HOUR_MS,

    async identify(token) {
      for (const { name, signatures } of environments) {
        const transaction = await signatures.verifyAndDecodeTransaction(token).catch((error: unknown) => {
          const isRefusal =
            error instanceof VerificationException &&
            error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
          if (!isRefusal) throw error;
        });
        if (!transaction?.originalTransactionId || !planOf(transaction.productId)) continue;
        const reference = `${name}/${transaction.originalTransactionId}`;
        return { firstId: reference, reference };
      }
      throw new InvalidPurchase();
    },

    // A good signature says nothing of a later expiry or refund, so only this call grants anything.
    async standing(reference) {
      const [environment, id] = reference.split('/');
      const { client, signatures } = environments.find(({ name }) => name === environment)!;
      const { data = [] } = await client.getAllSubscriptionStatuses(id!).catch((error: unknown) => {
        throw error instanceof APIException && error.httpStatusCode === 404 ? new InvalidPurchase() : error;
      });
      const latest = data
        .flatMap(group => group.lastTransactions ?? [])
        .find(item => item.originalTransactionId === id);
      if (!latest) throw new InvalidPurchase();
      const { productId, expiresDate } = await signatures.verifyAndDecodeTransaction(latest.signedTransactionInfo!);
      const plan = planOf(productId);
      if (!plan) throw new InvalidPurchase();
      const inGrace = latest.status === Status.BILLING_GRACE_PERIOD;
      const renewal = inGrace ? await signatures.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo!) : undefined;
      const end = renewal?.gracePeriodExpiresDate ?? expiresDate;
      return { plan, active: inGrace || latest.status === Status.ACTIVE, expiresAt: end ? new Date(end) : null };
    },
  };
}
