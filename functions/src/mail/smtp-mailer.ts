import { createTransport } from 'nodemailer';

import type { Mailer } from '../bindings';

const SMTP_TIMEOUT_MS = 10_000;

/** `url` is an `smtp://` or `smtps://` address, with credentials if the server needs them. */
export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
