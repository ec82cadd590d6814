import { getErrorCode } from '@/domain/errors';
import { purgeExpiredData } from '@/functions/src/maintenance/purge-expired-data';
import { createReport } from '@/functions/src/reports/create-report';
import { mailReport } from '@/functions/src/reports/mail-report';
import { captureErrorLogs } from '@/tests/support/server/error-logs';
import { createProposal } from '@/tests/support/server/marketplace';
import { getAllReports } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
let reportId: string;

beforeEach(async () => {
  server = createTestServer();
  const { designer } = await createProposal(server, { proposalId: 'reported' });
  await designer.call(createReport, {
    targetType: 'proposal',
    targetId: 'reported',
    reason: 'fraud',
    details: '<b>Fake</b> price',
  });
  reportId = (await getAllReports(server))[0]?.id ?? '';
});
afterEach(() => jest.restoreAllMocks());

test('the operator is e-mailed the details as plain text', async () => {
  await mailReport(server, reportId);

  expect(server.sentMails).toEqual([
    {
      to: 'operator@example.com',
      subject: 'Reported proposal: fraud',
      text: expect.stringMatching('proposals/reported\n[^]+\n<b>Fake</b> price$') as string,
    },
  ]);
});

test('a second run sends no second mail', async () => {
  await mailReport(server, reportId);

  await mailReport(server, reportId);

  expect(server.sentMails).toHaveLength(1);
});

describe('when SMTP is down', () => {
  let logs: unknown[][];
  beforeEach(() => {
    logs = captureErrorLogs();
    jest
      .spyOn(server.bindings.mailer, 'sendMail')
      .mockRejectedValueOnce(new Error('451 operator@example.com'));
  });

  test("the trigger fails without the server's message, so that it is retried", async () => {
    await expect(mailReport(server, reportId)).rejects.toHaveProperty(
      'message',
      `The operator was not e-mailed about report ${reportId}.`,
    );
  });

  test('the failure is logged with only the report id', async () => {
    await mailReport(server, reportId).catch(getErrorCode);

    expect(logs).toEqual([['mailReport failed', { reportId, errorName: 'Error' }]]);
  });

  test('purgeExpiredData mails the report later, once', async () => {
    await mailReport(server, reportId).catch(getErrorCode);

    await purgeExpiredData(server);
    await purgeExpiredData(server);

    expect(server.sentMails).toMatchObject([{ subject: 'Reported proposal: fraud' }]);
  });
});
