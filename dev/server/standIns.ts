import { DAY_MS, EMAIL_CODE, idSchema, Refusal } from '@crews/contract';
import { isSubscription } from '@crews/core/entitlement';
import type { Clock, Mailer, Push, PushSender, Store } from '@crews/server/ports';

export interface MovableClock extends Clock {
  /** Null returns to the real time. */
  set(now: number | null): void;
}

export function createMovableClock(): MovableClock {
  let lead = 0;
  return {
    now: () => Date.now() + lead,
    set(now) {
      lead = now === null ? 0 : now - Date.now();
    },
  };
}

export interface Mailbox extends Mailer {
  lastCode(email: string): string | null;
}

const CODE = new RegExp(`\\d{${EMAIL_CODE.digits}}`);

export function createMailbox(): Mailbox {
  const lastMail = new Map<string, string>();
  return {
    async send({ to, text }) {
      lastMail.set(to, text);
    },
    lastCode: (email) => lastMail.get(email)?.match(CODE)?.[0] ?? null,
  };
}

export interface PushLog extends PushSender {
  /** Oldest first. */
  sent: (Push & { at: number })[];
}

export function createPushLog(): PushLog {
  const sent: PushLog['sent'] = [];
  return {
    sent,
    async send(push, at) {
      sent.push({ ...push, at });
      return { kind: 'sent' };
    },
  };
}

/** The phone's stand-in store makes a bare UUID, which says nothing of its purchase. */
async function saleOfStandInProof({ productId, token }: Parameters<Store['saleOf']>[0]) {
  if (!idSchema.safeParse(token).success) throw new Refusal('purchaseInvalid');
  return { productId, reference: token };
}

export interface TrustingStore extends Store {
  end(reference: string): void;
}

/** Every purchase is in force and renews, until it is ended here. */
export function createTrustingStore(): TrustingStore {
  const ended = new Set<string>();
  return {
    end: (reference) => void ended.add(reference),
    saleOf: saleOfStandInProof,
    async termOf({ productId, reference }, now) {
      if (ended.has(reference)) return null;
      const renews = isSubscription(productId);
      const until = (Math.floor(now / DAY_MS) + (productId === 'pro_yearly' ? 365 : 31)) * DAY_MS;
      return { paid: { productId, renews, until: renews ? until : null } };
    },
  };
}
