import type { FastifyInstance } from 'fastify';

/** Neither asks the database, so they need no limit, and a busy process does not look broken. */
export function serveHealth(http: FastifyInstance, hearsDatabase: () => boolean) {
  const probe = { logLevel: 'warn', config: { rateLimit: false } } as const;
  let draining = false;

  http.get('/health/live', probe, async () => ({ state: 'live' }));
  http.get('/health/ready', probe, async (_, reply) => {
    const state = draining ? 'draining' : hearsDatabase() ? 'ready' : 'databaseAway';
    return reply.code(state === 'ready' ? 200 : 503).send({ state });
  });

  return { beginDraining: () => void (draining = true) };
}
