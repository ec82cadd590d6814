import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getPort, LOOPBACK_HOST } from './ports';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  links: string[];
}

/**
 * Starts an SMTP server that keeps each mail in memory, and an HTTP server that returns them as JSON.
 * Both stop with the process.
 */
export async function startMailServer(onMail: (mail: ReceivedMail) => void): Promise<void> {
  const mails: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const mail = {
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          html: html || '',
          links: text.match(/https?:\/\/\S+/g) ?? [],
        };
        mails.push(mail);
        onMail(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', console.error);

  const mailboxServer = createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mails));
  });

  await Promise.all([
    once(smtpServer.listen(getPort('smtp'), LOOPBACK_HOST), 'listening'),
    once(mailboxServer.listen(getPort('mailbox'), LOOPBACK_HOST), 'listening'),
  ]);
}
