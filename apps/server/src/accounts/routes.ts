import { sessionSchema } from '@core/accounts';
import { errorBodySchema } from '@core/errors';
import type { Api } from '../http/api';
import { clientOf, type RateLimiter } from '../http/rateLimit';
import type { Sessions } from './sessions';

export function addAccountRoutes(app: Api, { sessions, limiter }: { sessions: Sessions; limiter: RateLimiter }): void {
  app.post(
    '/v1/auth/guest',
    {
      schema: {
        tags: ['accounts'],
        summary: 'A session with no account, to hold a purchase',
        response: { 200: sessionSchema, 429: errorBodySchema },
      },
    },
    async request => {
      await limiter.take({ name: 'guests/client', times: 120, minutes: 60 }, clientOf(request));
      return sessions.openAsGuest();
    },
  );
}
