import { finished } from 'node:stream';
import { Refusal } from '@crews/contract';
import type { FastifyReply } from 'fastify';

const AT_ONCE = { all: 32, perAccount: 4 };

/** An upload is held in memory until it is answered, so a process takes only so many at a time. */
export function createUploadGate(): (userId: string, reply: FastifyReply) => void {
  const uploaders: string[] = [];
  return (userId, reply) => {
    const own = uploaders.filter((id) => id === userId);
    if (uploaders.length >= AT_ONCE.all || own.length >= AT_ONCE.perAccount) {
      throw new Refusal('rateLimited', { retryAfterMs: 2000 });
    }
    uploaders.push(userId);
    finished(reply.raw, () => uploaders.splice(uploaders.indexOf(userId), 1));
  };
}
