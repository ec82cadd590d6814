import type { Mailer } from '@/functions/src/bindings';
import { createSmtpMailer } from '@/functions/src/mail/smtp-mailer';

import { getPort, LOOPBACK_HOST } from '../emulators/ports';

/** The release mailer, pointed at the local SMTP server. */
export function createDevMailer(): Mailer {
  return createSmtpMailer({
    url: `smtp://${LOOPBACK_HOST}:${getPort('smtp')}`,
    from: 'Gyeol <no-reply@example.com>',
  });
}
