import type { Push, PushOutcome, PushSender } from '@crews/server/ports';

/** Records each push that it is handed. A test may set `answer` to play the gateway. */
export class FakePush implements PushSender {
  sent: Push[] = [];
  answer: (push: Push) => PushOutcome | Promise<PushOutcome> = () => ({ kind: 'sent' });

  async send(push: Push) {
    this.sent.push(push);
    return this.answer(push);
  }
}
