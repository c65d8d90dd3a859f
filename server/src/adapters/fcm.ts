import { MINUTE_MS, PUSH_CHANNELS } from '@crews/contract';
import { z } from 'zod';
import type { ServiceAccount } from '../config';
import type { Push, PushSender } from '../ports';
import { googleApi } from './googleApi';

const complaintSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

function messageOf({ device, title, text, data, quiet, expiresAt }: Push, now: number) {
  const channelId = quiet ? PUSH_CHANNELS.quiet : PUSH_CHANNELS.normal;
  return {
    token: device.deviceToken,
    // expo-notifications builds the notification from these, and reads our data from `body`.
    data: { title, message: text, channelId, body: JSON.stringify(data) },
    android: { priority: 'HIGH', ttl: `${Math.floor((expiresAt - now) / 1000)}s` },
  };
}

export function fcmSender(account: ServiceAccount, transport = fetch): PushSender {
  const call = googleApi(account, 'firebase.messaging', transport);
  const url = `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`;
  return {
    async send(push, now) {
      const { status, headers, data } = await call(url, { message: messageOf(push, now) });
      if (status === 200) return { kind: 'sent' };
      const details = complaintSchema.safeParse(data).data?.error.details;
      const reason = details?.find(({ errorCode }) => errorCode)?.errorCode ?? `${status}`;
      if (reason === 'UNREGISTERED') return { kind: 'deadToken', since: now };
      // Even INVALID_ARGUMENT may be ours: a bad payload causes it too.
      if (status !== 429 && status < 500) return { kind: 'refused', reason };
      const askedMs = Number(headers.get('retry-after')) * 1000;
      return { kind: 'retry', reason, afterMs: askedMs || (status === 429 ? MINUTE_MS : 0) };
    },
  };
}
