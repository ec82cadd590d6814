import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log-failure';

interface OperatorMail {
  subject: string;
  lines: string[];
  /** The names of the operation and of the document in the log and the error of a failure. */
  operation: string;
  documentType: 'report' | 'entry';
}

/**
 * E-mails the operator about the document at `reference`, and sets its `operatorMailedAt`.
 * Throws when the mail server fails, so that the trigger is retried.
 */
export async function mailOperator(
  context: ServerContext,
  reference: DocumentReference,
  { subject, lines, operation, documentType }: OperatorMail,
): Promise<void> {
  const { mailer, config } = context.bindings;
  try {
    await mailer.sendMail({ to: config.operatorEmail, subject, text: lines.join('\n') });
  } catch (error) {
    logFailure(operation, error, { [`${documentType}Id`]: reference.id });
    throw new Error(`The operator was not e-mailed about ${documentType} ${reference.id}.`);
  }
  await reference.update({ operatorMailedAt: Timestamp.fromMillis(context.clock.now()) });
}
