import { randomUUID } from 'node:crypto';
import { ERROR_STATUS, MAX_BODY_BYTES, PHOTO, RATES, Refusal } from '@crews/contract';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { Caller } from '../access';
import type { Services } from '../services';
import { RequestLog } from './logging';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const SECURITY_HEADERS = {
  // A phone's HTTP cache would keep boards on disk after sign-out.
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  // An invite's address must not follow its reader to the stores.
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

function withHeaders(reply: FastifyReply): FastifyReply {
  return reply.headers(SECURITY_HEADERS).header('x-request-id', reply.request.id);
}

export function clientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('tooLarge');
  return new Refusal((error.statusCode ?? 500) < 500 ? 'invalidRequest' : 'serverFault');
}

function refuse(err: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, details } = refusalFor(err);
  if (ERROR_STATUS[code] >= 500) request.log.error({ err }, 'request failed');
  if (details.retryAfterMs) reply.header('retry-after', Math.ceil(details.retryAfterMs / 1000));
  reply.code(ERROR_STATUS[code]).send({ code, ...details });
}

/** Fastify with what every request goes through: its caller's name, the limits, errors and a log. */
export async function createHttp(services: Services): Promise<FastifyInstance> {
  const { config, logger, metrics, tokens } = services;
  const http = fastify({
    loggerInstance: logger as FastifyBaseLogger,
    logController: new RequestLog(),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: PHOTO.transferMs,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    frameworkErrors: (error, request, reply) => refuse(error, request, withHeaders(reply)),
  });
  // Left unread for the route that takes one.
  http.addContentTypeParser('image/jpeg', async () => undefined);
  http.setErrorHandler(refuse);
  http.setNotFoundHandler((request, reply) => refuse(new Refusal('routeNotFound'), request, reply));

  http.decorateRequest('caller', null);
  http.addHook('onRequest', async (request, reply) => {
    withHeaders(reply);
    const { authorization } = request.headers;
    if (authorization?.startsWith('Bearer ')) {
      request.caller = await tokens.verify(authorization.slice('Bearer '.length));
    }
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, next) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    metrics.requests.observe(labels, reply.elapsedTime / 1000);
    next();
  });

  const { max, windowMs } = RATES.requests;
  await http.register(rateLimit, {
    timeWindow: windowMs,
    max: ({ caller }) => (caller ? max : max * config.CLIENT_RATE_FACTOR),
    keyGenerator: (request) => request.caller?.userId ?? clientAddress(request),
    cache: 50_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_, { ttl }) => new Refusal('rateLimited', { retryAfterMs: ttl }),
  });
  return http;
}
