import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { HOUR_MS } from '@/domain/calendar-date';
import { getErrorCode } from '@/domain/errors';
import { defineProjectFunctions } from '@/functions/src/projects/definitions';
import { createRep } from '@/tests/support/server/accounts';
import { closeAsDesigner } from '@/tests/support/server/arrangements';
import { captureErrorLogs } from '@/tests/support/server/error-logs';
import { createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getWalletBalance } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

interface DeployedTrigger {
  run: (event: { data: { before: DocumentSnapshot; after: DocumentSnapshot } }) => Promise<void>;
}

let server: TestServer;
let gatewayOutage: jest.SpyInstance;

beforeEach(() => {
  server = createTestServer();
  captureErrorLogs();
  gatewayOutage = jest.spyOn(server.bindings.pushSender, 'sendBatch').mockRejectedValue(new Error('503'));
});
afterEach(() => jest.restoreAllMocks());

/** Delivers an event to `handleProjectChange` as it is deployed. */
async function deliverProjectEvent(projectId: string) {
  const trigger = defineProjectFunctions(() => server).handleProjectChange as DeployedTrigger;
  const snapshot = await server.firestore.doc(`projects/${projectId}`).get();
  await trigger.run({ data: { before: snapshot, after: snapshot } });
}

async function publishDuringOutage() {
  const rep = await createRep(server);
  const project = await createOpenProject(server);
  await deliverProjectEvent(project.id).catch(getErrorCode);
  return { rep, project };
}

test('a trigger whose pushes failed rejects, so that its event is delivered again', async () => {
  const project = await createOpenProject(server);

  await expect(deliverProjectEvent(project.id)).rejects.toThrow('The push gateway failed for 1 batch(es).');
});

test('the next delivery sends the priority push once the gateway is back', async () => {
  const { rep, project } = await publishDuringOutage();
  gatewayOutage.mockRestore();
  server.advanceClock(10_000);

  await deliverProjectEvent(project.id);

  expect(server.sentPushes.filter(({ priority }) => priority === 'high')).toMatchObject([
    { token: `token-${rep.id}` },
  ]);
});

test('an event that arrives before the retry does not cancel the priority push', async () => {
  const { project } = await publishDuringOutage();
  gatewayOutage.mockRestore();
  await deliverProjectEvent(project.id);
  server.advanceClock(10_000);

  await deliverProjectEvent(project.id);

  expect(server.sentPushes.filter(({ priority }) => priority === 'high')).toHaveLength(1);
});

test('deliveries end once the pushes are over an hour old', async () => {
  const { project } = await publishDuringOutage();
  server.advanceClock(HOUR_MS + 1);

  await expect(deliverProjectEvent(project.id)).resolves.toBeUndefined();
});

test('a refund does not wait for the gateway', async () => {
  const { project, rep } = await createProposal(server);
  await closeAsDesigner(project, 'cancelled');

  await deliverProjectEvent(project.id).catch(getErrorCode);

  expect(await getWalletBalance(server, rep.id)).toBe(100);
});
