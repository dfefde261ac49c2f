import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import type { Config } from '../config';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { MINUTE_MS } from '../time';
import { appRoutes } from './appRoutes';
import { BODY_LIMIT_BYTES, handleError } from './errorHandler';
import { RequestLog } from './requestLog';
import { storeRoutes } from './storeRoutes';

// zod/mini ships without messages, and a refusal should say what was wrong.
z.config(z.locales.en());

export async function createApp(config: Config, services: Services, logger: FastifyBaseLogger) {
  const app = Fastify({
    loggerInstance: logger,
    logController: new RequestLog(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    trustProxy: config.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route. /openapi.json lists them.');
  });

  // Any origin may call: credentials travel in a header, never in a cookie.
  await app.register(cors, { methods: ['GET', 'POST', 'DELETE'], maxAge: 7_200 });
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    // A client hears of the limit when it meets it, not in every answer.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Photo Handover Lock subscriptions', version: '1' },
      components: {
        securitySchemes: {
          user: { type: 'http', scheme: 'bearer', description: '`<appUserId>.<secret>`' },
          pubsub: { type: 'http', scheme: 'bearer', description: "Pub/Sub's OpenID token" },
        },
      },
    },
  });

  await app.register(appRoutes, services);
  await app.register(storeRoutes, { ...services, ratePerMinute: config.RATE_LIMIT_PER_MINUTE });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
