import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Logger } from 'pino';

/** An error's message can quote a row, an address or a request, so it is never logged. */
function describe(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const trace = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: trace.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : describe(error.cause),
  };
}

export function discreet(logger: Logger): Logger {
  return logger.child({}, { serializers: { err: describe } });
}

/** One line a request, with the route's pattern in place of the path that was asked for. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      err: err ?? undefined,
    };
    request.log.info(line, 'request');
  }
}
