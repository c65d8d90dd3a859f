import { createPrivateKey } from 'node:crypto';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { MINUTE_MS } from '@crews/contract';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { ApnsSettings } from '../config';
import type { Push, PushOutcome, PushSender } from '../ports';
import { ServiceError } from './serviceError';

const APPLE = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
  timeoutMs: 10_000,
};

/** Apple refuses one that is over an hour old, or renewed within 20 minutes. */
const BEARER_LIFE_MS = 45 * MINUTE_MS;

const complaintSchema = z.object({ reason: z.string(), timestamp: z.number().optional() });

/** One connection, made when first needed and again after it ends. */
function gatewayAt(origin: string, timeoutMs: number) {
  let open: ClientHttp2Session | undefined;

  return async function post(headers: OutgoingHttpHeaders, body: string) {
    if (!open || open.closed || open.destroyed) {
      // Its errors also reach each request. A GOAWAY closes it once those are answered.
      open = connect(origin).on('error', () => {});
      open.unref();
    }
    const session = open;
    // A connection that has gone silent would swallow every later push too.
    const deadline = setTimeout(() => session.destroy(), timeoutMs);
    try {
      let status: number | undefined;
      const stream = session.request({ ':method': 'POST', ...headers });
      stream.once('response', (response) => (status = response[':status'])).end(body);
      const text = await readText(stream);
      if (status === undefined) throw new ServiceError('APNs', 'nothing');
      return { status, text };
    } finally {
      clearTimeout(deadline);
    }
  };
}

function payloadOf({ title, text, data, quiet }: Push): string {
  const aps = {
    alert: { title, body: text },
    'thread-id': data.crewId,
    // Wakes the app to refresh its widgets.
    'content-available': 1,
    ...(quiet ? { 'interruption-level': 'passive' } : { sound: 'default' }),
  };
  // expo-notifications reads its data from `body` alone.
  return JSON.stringify({ aps, body: data });
}

function outcomeOf(status: number, reason: string, since: number): PushOutcome {
  if (status === 410) return { kind: 'deadToken', since };
  if (status === 429) return { kind: 'retry', reason, afterMs: MINUTE_MS };
  // Even BadDeviceToken may be ours: a wrong topic or gateway causes it too.
  return {
    kind: ['ExpiredProviderToken', 'IdleTimeout'].includes(reason) ? 'retry' : 'refused',
    reason,
  };
}

export function apnsSender(settings: ApnsSettings, apple = APPLE): PushSender {
  const key = createPrivateKey(settings.APNS_PRIVATE_KEY);
  const production = gatewayAt(apple.production, apple.timeoutMs);
  const sandbox = gatewayAt(apple.sandbox, apple.timeoutMs);
  let latest: { jwt: Promise<string>; renewAt: number } | undefined;

  function bearerAt(now: number) {
    if (latest && now < latest.renewAt) return latest;
    const jwt = new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APNS_KEY_ID })
      .setIssuer(settings.APPLE_TEAM_ID)
      .setIssuedAt(new Date(now))
      .sign(key);
    return (latest = { jwt, renewAt: now + BEARER_LIFE_MS });
  }

  return {
    async send(push, now) {
      const bearer = bearerAt(now);
      const headers = {
        ':path': `/3/device/${push.device.deviceToken}`,
        authorization: `bearer ${await bearer.jwt}`,
        'apns-topic': settings.APPLE_BUNDLE_ID,
        'apns-push-type': 'alert',
        'apns-expiration': Math.floor(push.expiresAt / 1000),
      };
      const post = push.device.sandbox ? sandbox : production;
      const { status, text } = await post(headers, payloadOf(push));
      if (status === 200) return { kind: 'sent' };
      if (status >= 500) return { kind: 'retry', reason: `${status}`, afterMs: 15 * MINUTE_MS };
      const { reason, timestamp = now } = complaintSchema.parse(JSON.parse(text));
      if (reason === 'ExpiredProviderToken') bearer.renewAt = 0;
      return outcomeOf(status, reason, timestamp);
    },
  };
}
