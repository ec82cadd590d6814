import { range } from 'es-toolkit';

import type { CallableInput } from '@/domain/callables';
import { createReport } from '@/functions/src/reports/create-report';
import { createAccount, createDesigner, createRep } from '@/tests/support/server/accounts';
import { advanceToNextMorning, setRepBlocked } from '@/tests/support/server/arrangements';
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

test('a retry files one report', async () => {
  await proposal.designer.call(createReport, buildReport());

  await proposal.designer.call(createReport, buildReport());

  expect(await getAllReports(server)).toHaveLength(1);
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
