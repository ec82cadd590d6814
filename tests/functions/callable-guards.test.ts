import { EMULATOR_PROJECT_ID, getLoopbackUrl } from '@/dev/emulators/ports';
import { FUNCTIONS_REGION } from '@/domain/callables';
import { deleteAccount } from '@/functions/src/accounts/delete-account';
import { setBlock } from '@/functions/src/blocks/set-block';
import { exportWorkbook } from '@/functions/src/exports/export-workbook';
import { signMediaUrls } from '@/functions/src/media/sign-media-urls';
import { createProfile } from '@/functions/src/profiles/create-profile';
import { registerPushToken } from '@/functions/src/profiles/register-push-token';
import { closeProject } from '@/functions/src/projects/close-project';
import { publishProject } from '@/functions/src/projects/publish-project';
import { updateProject } from '@/functions/src/projects/update-project';
import { acceptProposal } from '@/functions/src/proposals/accept-proposal';
import { markProposalsViewed, setProposalLike } from '@/functions/src/proposals/review-proposal';
import { sendProposal } from '@/functions/src/proposals/send-proposal';
import { withdrawProposal } from '@/functions/src/proposals/withdraw-proposal';
import { createReport } from '@/functions/src/reports/create-report';
import { cancelRecharge, requestRecharge } from '@/functions/src/wallet/recharge-requests';
import { createAccount, createDesigner, createRep } from '@/tests/support/server/accounts';
import { buildProjectInput, buildProposalInput } from '@/tests/support/server/marketplace';
import { createTestServer } from '@/tests/support/server/test-server';

const PROJECT_INPUT = buildProjectInput('designer');
const DESIGNER_CASES = [
  { callable: publishProject, data: PROJECT_INPUT },
  { callable: updateProject, data: PROJECT_INPUT },
  { callable: closeProject, data: { projectId: 'project', status: 'completed' } },
  { callable: markProposalsViewed, data: { proposalIds: ['proposal'] } },
  { callable: setProposalLike, data: { proposalId: 'proposal', isLiked: true } },
  {
    callable: acceptProposal,
    data: { proposalId: 'proposal', acceptedOption: null, replacedProposalId: null },
  },
  { callable: setBlock, data: { repId: 'rep', isBlocked: false } },
  {
    callable: exportWorkbook,
    data: { projectId: 'project', proposalIds: null, includesPrices: true, language: 'en' },
  },
];
const REP_CASES = [
  { callable: sendProposal, data: buildProposalInput({ projectId: 'project' }) },
  { callable: withdrawProposal, data: { proposalId: 'proposal' } },
  { callable: requestRecharge, data: { requestId: 'request', packageId: 'starter' } },
  { callable: cancelRecharge, data: { entryId: 'entry' } },
];
const EITHER_ROLE_CALLABLES = [createProfile, registerPushToken, deleteAccount, signMediaUrls, createReport];

const server = createTestServer();

describe.each([
  ...DESIGNER_CASES.map((testCase) => ({
    ...testCase,
    createCaller: createDesigner,
    createOther: createRep,
  })),
  ...REP_CASES.map((testCase) => ({ ...testCase, createCaller: createRep, createOther: createDesigner })),
])('$callable.callableName', ({ callable, data, createCaller, createOther }) => {
  test('refuses a caller who is signed out', async () => {
    await expect(callable(server, { login: null, data: {} })).rejects.toHaveProperty(
      'code',
      'unauthenticated',
    );
  });

  test('refuses a caller without a profile', async () => {
    const { login } = await createAccount(server);

    await expect(callable(server, { login, data })).rejects.toHaveProperty('code', 'forbidden');
  });

  test('refuses the other role', async () => {
    const { login } = await createOther(server);

    await expect(callable(server, { login, data })).rejects.toHaveProperty('code', 'forbidden');
  });

  test('refuses a login from before sessionsValidAfter', async () => {
    const { login } = await createCaller(server, { sessionsValidAfter: Date.now() / 1000 + 600 });

    await expect(callable(server, { login, data })).rejects.toHaveProperty('code', 'unauthenticated');
  });

  test('refuses an account that is being deleted', async () => {
    const { login } = await createCaller(server, { deletionRequestedAt: Date.now() });

    await expect(callable(server, { login, data })).rejects.toHaveProperty('code', 'unauthenticated');
  });

  test('refuses malformed input', async () => {
    const { login } = await createCaller(server);

    await expect(callable(server, { login, data: [null] })).rejects.toHaveProperty('code', 'invalid-input');
  });
});

describe.each(EITHER_ROLE_CALLABLES.map((callable) => ({ callable })))(
  '$callable.callableName',
  ({ callable }) => {
    test('refuses a caller who is signed out', async () => {
      await expect(callable(server, { login: null, data: {} })).rejects.toHaveProperty(
        'code',
        'unauthenticated',
      );
    });

    test('refuses a login from before sessionsValidAfter', async () => {
      const { login } = await createRep(server, { sessionsValidAfter: Date.now() / 1000 + 600 });

      await expect(callable(server, { login, data: {} })).rejects.toHaveProperty('code', 'unauthenticated');
    });

    test('refuses malformed input', async () => {
      const { login } = await createRep(server);

      await expect(callable(server, { login, data: 'text' })).rejects.toHaveProperty('code', 'invalid-input');
    });
  },
);

test('an id that holds a path separator is malformed input', async () => {
  const rep = await createRep(server);

  await expect(rep.call(withdrawProposal, { proposalId: 'a/b/c' })).rejects.toHaveProperty(
    'code',
    'invalid-input',
  );
});

test('a refusal reaches the client with its code in the details', async () => {
  const response = await fetch(
    `${getLoopbackUrl('functions')}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/setBlock`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: {} }),
    },
  );

  expect(await response.json()).toMatchObject({
    error: { status: 'UNAUTHENTICATED', details: { code: 'unauthenticated' } },
  });
});
