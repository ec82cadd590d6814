import { HOUR_MS } from '@/domain/calendar-date';
import { sendDailyDigest } from '@/functions/src/digest/send-daily-digest';
import { createRep, type RepOptions } from '@/tests/support/server/accounts';
import {
  advanceToNextMorning,
  applyBlock,
  applyClosure,
  createProposalWithStatus,
} from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal, getDateFromToday } from '@/tests/support/server/marketplace';
import { getInboxEntries, getInboxEvents } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
  advanceToNextMorning(server);
});

function createDigestRep(overrides?: RepOptions) {
  return createRep(server, { isDigestEnabled: true, regions: ['jeju'], ...overrides });
}

async function runDailyDigests(dayCount: number) {
  for (let index = 0; index < dayCount; index++) {
    advanceToNextMorning(server);
    await sendDailyDigest(server);
  }
}

describe('the digest', () => {
  test("counts the open projects that match outside the rep's regions", async () => {
    const rep = await createDigestRep();
    await createOpenProject(server, { region: 'seoul' });
    await createOpenProject(server, { region: 'busan' });
    await createOpenProject(server, { region: 'jeju' });
    await createOpenProject(server, { categories: ['paint'] });
    await applyClosure(server, await createOpenProject(server), 'cancelled');

    await runDailyDigests(1);

    expect(await getInboxEntries(server, rep.id)).toMatchObject([
      { type: 'new_project', event: 'daily_digest', textParameters: { count: 2 } },
    ]);
  });

  test('reports a project on one morning only', async () => {
    const rep = await createDigestRep();
    await createOpenProject(server);

    await runDailyDigests(2);

    expect(await getInboxEvents(server, rep.id)).toEqual(['daily_digest']);
  });

  test('is sent once when the schedule is retried an hour later', async () => {
    await createDigestRep();
    await createOpenProject(server);
    await runDailyDigests(1);
    server.advanceClock(HOUR_MS);

    await sendDailyDigest(server);

    expect(server.sentPushes).toHaveLength(1);
  });

  test('is not sent to a rep who has not opted in', async () => {
    const rep = await createDigestRep({ isDigestEnabled: false });
    await createOpenProject(server);

    await runDailyDigests(1);

    expect(await getInboxEvents(server, rep.id)).toEqual([]);
  });

  test('leaves out the projects of a designer who blocks the rep', async () => {
    const proposal = await createProposal(server, { rep: await createDigestRep() });
    await applyBlock(server, proposal);

    await runDailyDigests(1);

    expect(await getInboxEvents(server, proposal.rep.id)).toEqual([]);
  });
});

describe('unopened proposals', () => {
  test('are not reported within their first day', async () => {
    const { designer } = await createProposal(server);

    await runDailyDigests(1);

    expect(await getInboxEvents(server, designer.id)).toEqual([]);
  });

  test('are reported once, with their count', async () => {
    const { project, designer } = await createProposal(server);
    await createProposal(server, { project });
    await createProposalWithStatus(server, 'viewed', { project });

    await runDailyDigests(3);

    expect(await getInboxEntries(server, designer.id)).toMatchObject([
      { type: 'progress', event: 'proposals_unopened', refId: project.id, textParameters: { count: 2 } },
    ]);
  });

  test('are not reported when hidden', async () => {
    const proposal = await createProposal(server);
    await applyBlock(server, proposal);

    await runDailyDigests(2);

    expect(await getInboxEvents(server, proposal.designer.id)).toEqual([]);
  });

  test('are not reported for a closed project', async () => {
    const { project, designer } = await createProposal(server);
    await applyClosure(server, project, 'completed');

    await runDailyDigests(2);

    expect(await getInboxEvents(server, designer.id)).toEqual([]);
  });
});

describe('a project past its end date', () => {
  const pastSchedule = { startDate: null, endDate: getDateFromToday(-1) };

  test('is reported once while it is open', async () => {
    const { designer } = await createOpenProject(server, pastSchedule);

    await runDailyDigests(2);

    expect(await getInboxEvents(server, designer.id)).toEqual(['project_overdue']);
  });

  test('is not reported once it is completed', async () => {
    const project = await createOpenProject(server, pastSchedule);
    await applyClosure(server, project, 'completed');

    await runDailyDigests(1);

    expect(await getInboxEvents(server, project.designer.id)).toEqual([]);
  });
});
