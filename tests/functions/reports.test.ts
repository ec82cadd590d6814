import { range } from 'es-toolkit';

import type { CallableInput } from '@/domain/callables';
import { purgeExpiredData } from '@/functions/src/maintenance/purge-expired-data';
import { createReport } from '@/functions/src/reports/create-report';
import { createAccount, createDesigner, createRep } from '@/tests/support/server/accounts';
import { advanceToNextMorning, setRepBlocked } from '@/tests/support/server/arrangements';
import { captureErrorLogs } from '@/tests/support/server/error-logs';
import { createProposal, type TestProposal } from '@/tests/support/server/marketplace';
import { getAllReports } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

type ReportInput = CallableInput<'createReport'>;

let server: TestServer;
let proposal: TestProposal;

beforeEach(async () => {
  server = createTestServer();
  proposal = await createProposal(server);
});
afterEach(() => jest.restoreAllMocks());

function buildReport(overrides: Partial<ReportInput> = {}): ReportInput {
  return {
    targetType: 'proposal',
    targetId: proposal.id,
    reason: 'fraud',
    details: '<b>Fake</b> price',
    ...overrides,
  };
}

function buildProjectReport() {
  return buildReport({ targetType: 'project', targetId: proposal.project.id });
}

test('a designer reports a proposal that they received', async () => {
  await proposal.designer.call(createReport, buildReport());

  expect(await getAllReports(server)).toMatchObject([
    { ...buildReport(), reporterId: proposal.designer.id, authorId: proposal.rep.id, status: 'open' },
  ]);
});

test('a designer reports a proposal after blocking its rep', async () => {
  await setRepBlocked(proposal);

  await proposal.designer.call(createReport, buildReport());

  expect(await getAllReports(server)).toHaveLength(1);
});

test('a rep reports a project in their feed', async () => {
  await proposal.rep.call(createReport, buildProjectReport());

  expect(await getAllReports(server)).toMatchObject([
    { targetType: 'project', authorId: proposal.designer.id },
  ]);
});

test('the operator is e-mailed the details as plain text', async () => {
  await proposal.designer.call(createReport, buildReport());

  expect(server.sentMails).toEqual([
    {
      to: 'operator@example.com',
      subject: 'Reported proposal: fraud',
      text: expect.stringMatching(`proposals/${proposal.id}\n[^]+\n<b>Fake</b> price$`) as string,
    },
  ]);
});

test('a retry files and mails one report', async () => {
  await proposal.designer.call(createReport, buildReport());

  await proposal.designer.call(createReport, buildReport());

  expect(await getAllReports(server)).toHaveLength(1);
  expect(server.sentMails).toHaveLength(1);
});

test('the 21st report of a day is refused', async () => {
  advanceToNextMorning(server);
  for (const index of range(20))
    await proposal.designer.call(createReport, buildReport({ details: String(index) }));

  await expect(proposal.designer.call(createReport, buildReport())).rejects.toMatchObject({
    code: 'report-limit',
  });
});

test.each([
  ['another designer', createDesigner],
  ['a rep', createRep],
  ['a user without a profile', createAccount],
])('%s cannot report the proposal', async (_title, createReporter) => {
  const reporter = await createReporter(server);

  await expect(reporter.call(createReport, buildReport())).rejects.toMatchObject({ code: 'forbidden' });
});

test('a rep cannot report a project outside their categories', async () => {
  const rep = await createRep(server, { categories: ['paint'] });

  await expect(rep.call(createReport, buildProjectReport())).rejects.toMatchObject({ code: 'not-found' });
});

test.each([{ targetId: '../users/designer' }, { details: 'a'.repeat(2001) }])(
  'malformed input %# is refused',
  async (overrides) => {
    await expect(proposal.designer.call(createReport, buildReport(overrides))).rejects.toMatchObject({
      code: 'invalid-input',
    });
  },
);

describe('when SMTP is down', () => {
  let logs: unknown[][];
  beforeEach(async () => {
    logs = captureErrorLogs();
    jest
      .spyOn(server.bindings.mailer, 'sendMail')
      .mockRejectedValueOnce(new Error('451 operator@example.com'));
    await proposal.designer.call(createReport, buildReport());
  });

  test('the report is stored', async () => {
    expect(await getAllReports(server)).toMatchObject([{ operatorMailedAt: null }]);
  });

  test('the failure is logged with only the report id', async () => {
    const [report] = await getAllReports(server);

    expect(logs).toEqual([['mailReport failed', { reportId: report?.id, errorName: 'Error' }]]);
  });

  test('purgeExpiredData mails the report later, once', async () => {
    await purgeExpiredData(server);
    await purgeExpiredData(server);

    expect(server.sentMails).toMatchObject([{ subject: 'Reported proposal: fraud' }]);
  });
});
