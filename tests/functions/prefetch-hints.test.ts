import { Transaction } from 'firebase-admin/firestore';

import { acceptProposal } from '@/functions/src/proposals/accept-proposal';
import { sendProposal } from '@/functions/src/proposals/send-proposal';
import { createDesigner } from '@/tests/support/server/accounts';
import { applyClosure, createProposalWithStatus, setRepBlocked } from '@/tests/support/server/arrangements';
import {
  buildProposalInput,
  createOpenProject,
  createProjectAndRep,
  createProposal,
} from '@/tests/support/server/marketplace';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => jest.restoreAllMocks());

test("sendProposal with the project's designerId reads in one round trip", async () => {
  const { project, rep } = await createProjectAndRep(server);
  const input = buildProposalInput({ projectId: project.id });
  const getAll = jest.spyOn(Transaction.prototype, 'getAll');

  await rep.call(sendProposal, { ...input, designerId: project.designer.id });

  expect(getAll).toHaveBeenCalledTimes(1);
});

test("sendProposal with another designer's id is still refused by the block", async () => {
  const proposal = await createProposal(server);
  await setRepBlocked(proposal);
  const input = buildProposalInput({ projectId: proposal.project.id });
  const otherDesigner = await createDesigner(server);

  const request = proposal.rep.call(sendProposal, { ...input, designerId: otherDesigner.id });

  await expect(request).rejects.toMatchObject({ code: 'blocked' });
});

test("acceptProposal with the proposal's projectId replaces an acceptance in one round trip", async () => {
  const { id: replacedProposalId, project, designer } = await createProposalWithStatus(server, 'accepted');
  const { id: proposalId } = await createProposal(server, { project });
  const getAll = jest.spyOn(Transaction.prototype, 'getAll');

  await designer.call(acceptProposal, {
    proposalId,
    projectId: project.id,
    acceptedOption: null,
    replacedProposalId,
  });

  expect(getAll).toHaveBeenCalledTimes(1);
});

test("acceptProposal with another project's id is still refused for a cancelled project", async () => {
  const { id: proposalId, project, designer } = await createProposal(server);
  await applyClosure(server, project, 'cancelled');
  const otherProject = await createOpenProject(server, { designer });

  const request = designer.call(acceptProposal, {
    proposalId,
    projectId: otherProject.id,
    acceptedOption: null,
    replacedProposalId: null,
  });

  await expect(request).rejects.toMatchObject({ code: 'closed' });
});
