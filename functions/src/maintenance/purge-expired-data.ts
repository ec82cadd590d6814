import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/calendar-date';

import { ACCOUNT_DELETIONS } from '../accounts/delete-account';
import { purgeAccount } from '../accounts/purge-account';
import { getSignInCodes } from '../accounts/sign-in-codes';
import { deleteMatches } from '../core/bulk-writes';
import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log-failure';
import { getRateLimitCollection } from '../core/rate-limits';
import { readQuery } from '../core/reads';
import { mailReport } from '../reports/mail-report';
import { getReports } from '../reports/reports';
import { settleRecharge } from '../wallet/settle-recharge';
import { removeAbandonedUploads } from './remove-abandoned-uploads';

async function deleteExpiredDocuments(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  // An expired code stays for a day, so that it counts toward the hourly limit and is refused as expired.
  await deleteMatches(getSignInCodes(context).where('expiresAt', '<', Timestamp.fromMillis(now - DAY_MS)));
  await deleteMatches(getRateLimitCollection(context).where('expiresAt', '<', Timestamp.fromMillis(now)));
}

// Cloud Functions retries a trigger for a day at most, and an SMTP outage can last longer.

async function mailPendingReports(context: ServerContext): Promise<void> {
  const reports = await readQuery(getReports(context).where('operatorMailedAt', '==', null));
  for (const { id } of reports) await mailReport(context, id);
}

async function mailPendingRecharges(context: ServerContext): Promise<void> {
  const entries = await readQuery(context.collections.ledger.where('status', '==', 'pending'));
  for (const { id, operatorMailedAt } of entries) {
    if (operatorMailedAt === null) await settleRecharge(context, id);
  }
}

/** Runs every task even when one fails, and then rejects, so that the scheduler retries. */
export async function purgeExpiredData(context: ServerContext): Promise<void> {
  const deletions = await context.firestore.collection(ACCOUNT_DELETIONS).get();
  const tasks = [
    { name: 'deleteExpiredDocuments', run: deleteExpiredDocuments },
    ...deletions.docs.map(({ id }) => ({ name: `purgeAccount ${id}`, run: () => purgeAccount(context, id) })),
    { name: 'mailPendingReports', run: mailPendingReports },
    { name: 'mailPendingRecharges', run: mailPendingRecharges },
    { name: 'removeAbandonedUploads', run: removeAbandonedUploads },
  ];

  const failedTaskNames: string[] = [];
  for (const { name, run } of tasks) {
    await run(context).catch((error: unknown) => {
      logFailure(name, error);
      failedTaskNames.push(name);
    });
  }
  if (failedTaskNames.length > 0) throw new Error(`Failed tasks: ${failedTaskNames.join(', ')}.`);
}
