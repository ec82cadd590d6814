import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log-failure';

/**
 * E-mails the operator about the document at `reference`, and sets its `operatorMailedAt`.
 * Throws when the mail server fails, so that the trigger is retried.
 */
export async function mailOperator(
  context: ServerContext,
  reference: DocumentReference,
  { subject, lines }: { subject: string; lines: string[] },
): Promise<void> {
  const { mailer, config } = context.bindings;
  try {
    await mailer.sendMail({ to: config.operatorEmail, subject, text: lines.join('\n') });
  } catch (error) {
    logFailure('mailOperator', error, { documentPath: reference.path });
    throw new Error(`The operator was not e-mailed about ${reference.path}.`);
  }
  await reference.update({ operatorMailedAt: Timestamp.fromMillis(context.clock.now()) });
}
