import { createTransport } from 'nodemailer';
import type { MailSettings } from '../config';
import type { Mailer } from '../ports';

/** Under the app's own deadline, so that it hears why no mail is coming. */
const TIMEOUT_MS = 10_000;

export function smtpMailer({ SMTP_URL, SMTP_REQUIRE_TLS = true, MAIL_FROM }: MailSettings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: SMTP_REQUIRE_TLS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM });
    },
  };
}
