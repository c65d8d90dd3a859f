import {
  inCrew,
  jpegSchema,
  Refusal,
  validOrRefused,
  type Endpoint,
  type Input,
  type Reply,
} from '@crews/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { requireAccess, type Caller } from '../access';
import type { Db } from '../db/connection';
import { lockAccounts, lockCrew } from '../db/locks';
import type { Services } from '../services';
import { createUploadReader } from './uploads';

interface Call<E extends Endpoint> {
  input: Input<E>;
  caller: E['access'] extends 'public' ? unknown : Caller;
  now: number;
  request: FastifyRequest;
  /**
   * A transaction that locks what the access level names (the crew, or else the caller's account
   * with any others given) and checks the access again under that lock.
   */
  change<Result>(work: (tx: Db) => Promise<Result>, otherAccounts?: string[]): Promise<Result>;
}

export type Route = <E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Reply<E>>,
  options?: {
    /**
     * Saves a hot route a round trip: one statement that checks session and membership itself.
     * When it gives no reply, the access check and `handle` follow as on any route.
     */
    shortcut?: (call: Call<E>) => Promise<Reply<E> | undefined>;
  },
) => void;

function callerOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw new Refusal('unauthenticated');
  return caller;
}

/** Every endpoint is served through the function that this returns. */
export function createRouter(http: FastifyInstance, { db, clock }: Services): Route {
  const withJpeg = createUploadReader();

  return (endpoint, handle, { shortcut } = {}) => {
    const { method, path, access, params, body, takesJpeg, reply } = endpoint;

    const crewOf = (request: FastifyRequest) =>
      access === 'member' || access === 'admin'
        ? validOrRefused(inCrew.safeParse(request.params)).crewId
        : null;

    async function admit(request: FastifyRequest, tx: Db) {
      if (access !== 'public') await requireAccess(tx, access, callerOf(request), crewOf(request));
    }

    function callOf(request: FastifyRequest) {
      const call: Call<Endpoint> = {
        input: {
          ...(body && validOrRefused(body.safeParse(request.body))),
          ...(params && validOrRefused(params.safeParse(request.params))),
        },
        caller: request.caller as Caller,
        now: clock.now(),
        request,
        change: (work, otherAccounts = []) =>
          db.transaction().execute(async (tx) => {
            const crewId = crewOf(request);
            if (crewId) await lockCrew(tx, crewId);
            else await lockAccounts(tx, [callerOf(request).userId, ...otherAccounts]);
            await admit(request, tx);
            return work(tx);
          }),
      };
      return call as Call<typeof endpoint>;
    }

    http.route({
      method,
      url: path,
      // Before the body is read, so that a stranger's is never taken in.
      async preParsing(request) {
        if (shortcut) callerOf(request);
        else await admit(request, db);
      },
      async handler(request, response) {
        const call = callOf(request);
        if (shortcut) {
          const quick = await shortcut(call);
          if (quick) return reply.encode(quick);
          await admit(request, db);
        }
        const answer = takesJpeg
          ? await withJpeg(request.raw, callerOf(request).userId, (jpeg) =>
              handle({ ...call, input: Object.assign({ jpeg }, call.input) }),
            )
          : await handle(call);
        if (reply === jpegSchema) response.type('image/jpeg');
        return reply.encode(answer);
      },
    });
  };
}
