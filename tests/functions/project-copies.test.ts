import { applyBlock, applyClosure, applyEdit, setRepBlocked } from '@/tests/support/server/arrangements';
import { createProposal } from '@/tests/support/server/marketplace';
import { getProposal } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

test("an edit between a block and its trigger does not reach the rep's proposal", async () => {
  const proposal = await createProposal(server);
  await setRepBlocked(proposal);

  await applyEdit(server, proposal.project, { title: 'Confidential flagship', areaText: 'Yongsan-gu' });

  expect(await getProposal(server, proposal.id)).toMatchObject({
    projectTitle: 'Seongsu café',
    projectArea: 'Seongdong-gu',
  });
});

test("a closure reaches a blocked rep's proposal without the edit before it", async () => {
  const proposal = await createProposal(server);
  await applyBlock(server, proposal);
  await applyEdit(server, proposal.project, { title: 'Confidential flagship' });

  await applyClosure(server, proposal.project, 'completed');

  expect(await getProposal(server, proposal.id)).toMatchObject({
    projectTitle: 'Seongsu café',
    projectStatus: 'completed',
  });
});

test('an edit during a block that ended before its trigger reaches the proposal', async () => {
  const proposal = await createProposal(server);
  await setRepBlocked(proposal);
  await applyEdit(server, proposal.project, { title: 'Hannam flagship' });

  await applyBlock(server, proposal, false);

  expect(await getProposal(server, proposal.id)).toMatchObject({ projectTitle: 'Hannam flagship' });
});
