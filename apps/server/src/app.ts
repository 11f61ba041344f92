import fastifyCompress from '@fastify/compress';
import fastifyHelmet from '@fastify/helmet';
import fastifySwagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import { addAccounts } from './accounts';
import { SECURITY_SCHEMES } from './accounts/guard';
import { addDailyRoutes } from './daily/routes';
import { DailyStories } from './daily/service';
import type { Shelf } from './daily/shelf';
import type { Database } from './database';
import type { Verifiers } from './entitlements/verifier';
import { addPremium } from './generation';
import type { LanguageSource } from './generation/language';
import type { Model } from './generation/model';
import type { Api, Clock } from './http/api';
import { answerError } from './http/errors';
import { addMetaRoutes } from './http/meta';
import { RateLimiter } from './http/rateLimit';
import { serveWebApp } from './http/web';
import type { Settings } from './settings';
import { addSyncRoutes } from './sync/routes';
import { SyncService } from './sync/service';

/** Everything outside the process that the server touches, so that tests and the demo can bring their own. */
export interface AppParts {
  settings: Settings;
  log: FastifyBaseLogger;
  db: Database;
  now: Clock;
  shelf: Shelf;
  webDirectory?: string;
  /** Where Sign in with Apple answers, if not at Apple. */
  appleOrigin?: string;
  /** These three take the place of what the settings describe. */
  verifiers?: Verifiers;
  model?: Model;
  language?: LanguageSource;
}

export async function buildApp(parts: AppParts): Promise<Api> {
  const { settings, log, db, now, shelf, webDirectory } = parts;
  const app: Api = fastify({
    loggerInstance: log,
    trustProxy: settings.TRUST_PROXY,
    frameworkErrors: answerError,
  }).withTypeProvider();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);

  await app.register(fastifyHelmet, {
    // TLS ends at the operator's proxy, and a home network has none: upgrading would break plain HTTP there.
    contentSecurityPolicy: {
      directives: { upgradeInsecureRequests: null, fontSrc: ["'self'"], styleSrc: ["'self'", "'unsafe-inline'"] },
    },
  });
  await app.register(fastifyCompress, { globalDecompression: false });
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'JLPT Reading', version },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: jsonSchemaTransform,
  });

  const dailyStories = new DailyStories(db, shelf, now);
  await dailyStories.publishToday();
  addDailyRoutes(app, dailyStories, now);

  const limiter = new RateLimiter(db, now);
  const sessions = addAccounts(app, parts, limiter);
  addSyncRoutes(app, new SyncService(db, now), limiter);
  await addPremium(app, parts, sessions, limiter);

  addMetaRoutes(app, db);
  await serveWebApp(app, webDirectory);
  return app;
}
