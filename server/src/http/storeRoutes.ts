import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';
import type { Services } from '../services';
import { pushSchema } from '../stores/google/push';
import { replies } from './responses';

/** A store speaks for every buyer from a few addresses. */
const STORE_RATE_FACTOR = 20;

const response = replies(z.object({ type: z.string(), isNew: z.boolean() }));

/** What the stores call. */
export const storeRoutes: FastifyPluginCallbackZod<Services & { ratePerMinute: number }> = (
  app,
  { notifications, stores, ratePerMinute },
  done,
) => {
  const config = { rateLimit: { max: ratePerMinute * STORE_RATE_FACTOR } };

  app.post('/v1/notifications/apple', {
    schema: {
      summary: 'App Store Server Notifications V2',
      body: z.object({ signedPayload: z.string() }),
      response,
    },
    config,
    handler: ({ body }) => notifications.receiveFromApple(body.signedPayload),
  });

  app.post('/v1/notifications/google', {
    schema: {
      summary: 'Google Play real-time developer notifications, pushed by Pub/Sub',
      security: [{ pubsub: [] }],
      body: pushSchema,
      response,
    },
    config,
    async handler({ headers, body }) {
      await stores.google().authenticatePush(headers.authorization);
      return notifications.receiveFromGoogle(body);
    },
  });

  done();
};
