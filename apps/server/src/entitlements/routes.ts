import { errorBodySchema } from '@core/errors';
import { entitlementSchema, purchaseProofSchema } from '@core/premium';
import { NEEDS_SESSION, userOf } from '../accounts/guard';
import type { Api } from '../http/api';
import type { RateLimit, RateLimiter } from '../http/rateLimit';
import type { Entitlements } from './service';

const PURCHASES: RateLimit = { name: 'purchases', times: 60, minutes: 60 };

export function addEntitlementRoutes(app: Api, entitlements: Entitlements, limiter: RateLimiter): void {
  const common = { tags: ['premium'], security: NEEDS_SESSION };
  const response = { 200: entitlementSchema, 401: errorBodySchema, 503: errorBodySchema };

  app.get(
    '/v1/entitlement',
    { schema: { ...common, summary: "The caller's subscription and usage", response } },
    request => entitlements.of(userOf(request).id),
  );

  app.post(
    '/v1/purchases',
    {
      schema: {
        ...common,
        summary: 'Verify a purchase with its store and give it to the caller',
        body: purchaseProofSchema,
        response: { ...response, 400: errorBodySchema, 429: errorBodySchema },
      },
    },
    async request => {
      const { id } = userOf(request);
      await limiter.take(PURCHASES, id);
      return entitlements.addPurchase(id, request.body);
    },
  );
}
