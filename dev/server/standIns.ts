import { EMAIL_CODE } from '@crews/contract';
import type { Clock, Mailer } from '@crews/server/ports';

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
