import type { FastifyRequest } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import {
  entitlementQuerySchema,
  entitlementResponseSchema,
  healthSchema,
  identitySchema,
  offeringsSchema,
  paths,
  proofSchema,
  recordedPurchaseSchema,
  restoreRequestSchema,
  restoreResponseSchema,
  userSchema,
  type Identity,
  type RestoreResult,
} from '../../../contract/api';
import { productIds, products } from '../../../contract/catalogue';
import type { StoreId } from '../../../contract/stores';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { replies } from './responses';

const security = [{ user: [] }];

function identityOf({ headers }: FastifyRequest): Identity {
  const [, appUserId, secret] =
    /^Bearer ([\w-]+)\.([\w-]+)$/.exec(headers.authorization ?? '') ?? [];
  if (appUserId && secret) return { appUserId, secret };
  throw new ApiError('missing_credentials', 'Send "Authorization: Bearer <appUserId>.<secret>".');
}

/** What the app calls. Every input is a closed schema, so there is nowhere to put a photo. */
export const appRoutes: FastifyPluginCallbackZod<Services> = (app, services, done) => {
  const { users, purchases, stores } = services;

  async function authenticate(request: FastifyRequest): Promise<string> {
    const identity = identityOf(request);
    await users.authenticate(identity);
    return identity.appUserId;
  }

  app.get(paths.health, {
    schema: { summary: 'Check the database and list the stores', response: replies(healthSchema) },
    config: { rateLimit: false },
    async handler() {
      await services.pingDatabase();
      const stateOf = (id: StoreId) => (stores.on.includes(id) ? 'on' : 'off');
      return {
        status: 'ok',
        stores: { apple: stateOf('apple'), google: stateOf('google') },
      } as const;
    },
  });

  app.post(paths.users, {
    schema: {
      summary: 'Register an anonymous id',
      body: identitySchema,
      response: replies(userSchema),
    },
    async handler({ body }) {
      await users.register(body);
      return { appUserId: body.appUserId };
    },
  });

  app.delete(paths.me, {
    schema: { summary: 'Delete my data', security, response: replies(userSchema) },
    async handler(request) {
      const appUserId = await authenticate(request);
      await users.remove(appUserId);
      return { appUserId };
    },
  });

  app.get(paths.offerings, {
    schema: { summary: 'List the products on sale', response: replies(offeringsSchema) },
    handler: () => ({
      offerings: productIds.map((productId) => ({ productId, ...products[productId] })),
      stores: stores.on,
    }),
  });

  app.post(paths.purchases, {
    schema: {
      summary: 'Submit a purchase',
      security,
      body: proofSchema,
      response: replies(recordedPurchaseSchema),
    },
    handler: async (request) => ({
      purchaseId: await purchases.submit(await authenticate(request), request.body),
    }),
  });

  app.post(paths.restore, {
    schema: {
      summary: 'Share earlier purchases with this id',
      security,
      body: restoreRequestSchema,
      response: replies(restoreResponseSchema),
    },
    async handler(request) {
      const appUserId = await authenticate(request);
      const results = request.body.proofs.map(async (proof): Promise<RestoreResult> => {
        try {
          return { purchaseId: await purchases.submit(appUserId, proof) };
        } catch (error) {
          if (error instanceof ApiError) return error.toBody();
          throw error;
        }
      });
      return { results: await Promise.all(results) };
    },
  });

  app.get(paths.entitlement, {
    schema: {
      summary: 'Read the entitlement',
      description: '`plus` and `no_ads` name the purchases that last gave this device each.',
      security,
      querystring: entitlementQuerySchema,
      response: replies(entitlementResponseSchema),
    },
    // The hot path. Its answer is built field by field, typed by the contract, and checked by the app.
    serializerCompiler: () => JSON.stringify,
    childLoggerFactory: (logger) => logger,
    // The CORS plugin would work out this same header afresh for every read.
    config: { cors: false },
    onRequest(_request, reply, next) {
      void reply.header('access-control-allow-origin', '*');
      next();
    },
    async handler(request, reply) {
      const { query } = request;
      const answer = await purchases.readEntitlement(identityOf(request), query);
      void reply.header('cache-control', 'no-store');
      return { nonce: query.nonce, ...answer };
    },
  });

  done();
};
