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
export async function createHttp({ config, logger, tokens }: Services): Promise<FastifyInstance> {
  const http = fastify({
    loggerInstance: logger as FastifyBaseLogger,
    logController: new RequestLog(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: PHOTO.transferMs,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    frameworkErrors: refuse,
  });
  // Left unread for the route that takes one.
  http.addContentTypeParser('image/jpeg', async () => undefined);
  http.setErrorHandler(refuse);
  http.setNotFoundHandler((request, reply) => refuse(new Refusal('routeNotFound'), request, reply));

  http.decorateRequest('caller', null);
  http.addHook('onRequest', async (request, reply) => {
    // A phone's HTTP cache would keep boards on disk after sign-out.
    reply.header('cache-control', 'no-store');
    const { authorization } = request.headers;
    if (authorization?.startsWith('Bearer ')) {
      request.caller = await tokens.verify(authorization.slice('Bearer '.length));
    }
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
