import { HOUR_MS } from '@/domain/calendar-date';
import { getErrorCode } from '@/domain/errors';
import { handleProposalChange } from '@/functions/src/proposals/handle-proposal-change';
import { createReport } from '@/functions/src/reports/create-report';
import { settleRecharge } from '@/functions/src/wallet/settle-recharge';
import { applyEdit, applyRechargeStatus, createRecharge } from '@/tests/support/server/arrangements';
import { captureErrorLogs } from '@/tests/support/server/error-logs';
import { buildMediaItem, createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getAllReports, getInboxEntries, getProject, getWalletBalance } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
let errorLogs: unknown[][];
beforeEach(() => {
  server = createTestServer();
  errorLogs = captureErrorLogs();
});
afterEach(() => jest.restoreAllMocks());

/** Servers repeat what they were sent in their error messages. */
const OUTAGE = Object.assign(new Error('Refused Park Junho <rep@example.com>, token-1'), {
  code: 'ECONNREFUSED',
});
const LOGGED_ERROR = { errorName: 'Error', errorCode: 'ECONNREFUSED' };

describe('with the push gateway down', () => {
  async function sendDuringOutage() {
    jest.spyOn(server.bindings.pushSender, 'sendBatch').mockRejectedValueOnce(OUTAGE);
    const proposal = await createProposal(server);
    await handleProposalChange(server, proposal.id);
    return proposal;
  }

  test('the inbox entry is still written', async () => {
    const { designer } = await sendDuringOutage();

    expect(await getInboxEntries(server, designer.id)).toMatchObject([
      { type: 'new_proposal', pushedAt: null },
    ]);
  });

  test('the failure is logged without personal data', async () => {
    await sendDuringOutage();

    expect(errorLogs).toEqual([['sendPushes failed', { messageCount: 1, ...LOGGED_ERROR }]]);
  });

  test.each([
    ['a minute later sends', 60_000, 1],
    ['two hours later drops', 2 * HOUR_MS, 0],
  ])('a rerun %s the push', async (_, delayMs, expectedPushCount) => {
    const { id } = await sendDuringOutage();
    server.advanceClock(delayMs);

    await handleProposalChange(server, id);

    expect(server.sentPushes).toHaveLength(expectedPushCount);
  });
});

describe('with storage down', () => {
  async function dropFileDuringOutage() {
    jest.spyOn(server.objectStorage, 'removeObjects').mockRejectedValue(OUTAGE);
    const project = await createOpenProject(server);
    const media = [buildMediaItem(project.designer.id, project.id, 'other')];
    await applyEdit(server, project, { title: 'New title', media });
    return project;
  }

  test('an edit that drops a file still succeeds', async () => {
    const { id } = await dropFileDuringOutage();

    expect(await getProject(server, id)).toMatchObject({ title: 'New title' });
  });

  test('the failure is logged without personal data', async () => {
    const { id } = await dropFileDuringOutage();

    expect(errorLogs).toEqual([
      ['removeDroppedFiles failed', { projectId: id, pathCount: 2, ...LOGGED_ERROR }],
    ]);
  });
});

describe('with SMTP down', () => {
  function requestDuringOutage() {
    jest.spyOn(server.bindings.mailer, 'sendMail').mockRejectedValueOnce(OUTAGE);
    return createRecharge(server);
  }

  test('a recharge can still be requested and confirmed', async () => {
    const { rep, entryId } = await requestDuringOutage();

    await applyRechargeStatus(server, entryId, 'confirmed');

    expect(await getWalletBalance(server, rep.id)).toBe(100);
  });

  test('a report is still stored', async () => {
    jest.spyOn(server.bindings.mailer, 'sendMail').mockRejectedValue(OUTAGE);
    const { id, designer } = await createProposal(server);

    await designer.call(createReport, { targetType: 'proposal', targetId: id, reason: 'spam', details: '' });

    expect(await getAllReports(server)).toMatchObject([{ targetId: id }]);
  });

  test("the trigger fails without the server's message, so that it is retried", async () => {
    const { entryId } = await requestDuringOutage();

    await expect(settleRecharge(server, entryId)).rejects.toHaveProperty(
      'message',
      `The operator was not e-mailed about entry ${entryId}.`,
    );
  });

  test('the failure is logged without personal data', async () => {
    const { entryId } = await requestDuringOutage();

    await settleRecharge(server, entryId).catch(getErrorCode);

    expect(errorLogs).toEqual([['mailOperator failed', { entryId, ...LOGGED_ERROR }]]);
  });

  test('the retry e-mails the operator', async () => {
    const { entryId } = await requestDuringOutage();
    await settleRecharge(server, entryId).catch(getErrorCode);

    await settleRecharge(server, entryId);

    expect(server.sentMails).toHaveLength(1);
  });
});
