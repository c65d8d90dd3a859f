import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export async function startSmtp() {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, accept) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      accept();
    },
  });
  // A server that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    inbox,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      SMTP_REQUIRE_TLS: 'false',
      MAIL_FROM: 'Crews <hello@example.com>',
    },
    lastCode: () =>
      /^Subject: (\d{6}) is your Habit Tracker Crews code/m.exec(inbox.at(-1).source)[1],
    close: () => smtp.close(),
  };
}
