import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { getRecordedPushes } from '@/dev/functions/recorded-pushes';
import type { InboxEntry } from '@/domain/notification';
import { waitForPushRegistration } from '@/tests/support/app/push-registration';
import { renderApp } from '@/tests/support/app/render-app';
import { createTestDevice } from '@/tests/support/app/test-device';
import { pressControl, pressText, scrollList } from '@/tests/support/app/user-actions';
import { createDesigner, createRep, type TestAccount } from '@/tests/support/server/accounts';
import { editAsDesigner } from '@/tests/support/server/arrangements';
import { createBulkDataServer, createInboxEntries } from '@/tests/support/server/bulk-data';
import { createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getInboxEntries, getUser } from '@/tests/support/server/queries';
import { getEmulatorServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();

async function saveEntries(userId: string, entryCount: number, overrides: Partial<InboxEntry> = {}) {
  const batch = server.firestore.batch();
  for (const index of range(entryCount)) {
    const id = `entry-${index}`;
    batch.create(server.collections.notifications.doc(id), {
      id,
      userId,
      type: 'recharge',
      event: 'recharge_confirmed',
      refId: id,
      textParameters: { count: index + 2 },
      read: false,
      createdAt: Date.now() - index * 1000,
      pushedAt: null,
      actorId: null,
      isPushPending: false,
      ...overrides,
    });
  }
  await batch.commit();
}

function buildProposalPush(userId: string, proposalId: string) {
  return {
    title: 'New proposal',
    body: '',
    data: { notificationId: 'entry-0', userId, event: 'proposal_received', refId: proposalId },
  } as const;
}

test('acceptance check 10: with the "new proposal" push off, a proposal reaches the inbox and sends no push', async () => {
  const project = await createOpenProject(server, { title: 'Seongsu café' });
  const { designer } = project;
  const app = await renderApp({ account: designer, initialUrl: '/designer/settings' });
  await waitForPushRegistration(server, designer.id, app);
  await pressControl(/^New proposals/, 'switch');
  await waitFor(async () =>
    expect((await getUser(server, designer.id))?.notifPrefs.new_proposal).toBe(false),
  );

  await createProposal(server, { project, productName: 'Celadon brick' });
  await pressControl(/^Notifications/);

  expect(await screen.findByText(/proposed Celadon brick for Seongsu café/)).toBeOnTheScreen();
  expect(await getInboxEntries(server, designer.id)).toContainEqual(
    expect.objectContaining({ event: 'proposal_received', isPushPending: false, pushedAt: null }),
  );
  const pushes = await getRecordedPushes(server.firestore, designer.id);
  expect(pushes.map(({ data }) => data.event)).not.toContain('proposal_received');
});

test('with the "new proposal" push on, a proposal is pushed to the phone that signed in', async () => {
  const project = await createOpenProject(server);
  const app = await renderApp({ account: project.designer });
  const { token } = app.pushService.registration;
  await waitForPushRegistration(server, project.designer.id, app);

  await createProposal(server, { project });

  await waitFor(async () => {
    expect(await getRecordedPushes(server.firestore, project.designer.id)).toContainEqual(
      expect.objectContaining({ token, title: 'New proposal' }),
    );
  });
});

test('an inbox entry opens its proposal', async () => {
  const { designer } = await createProposal(server, { spec: '75 × 300 mm' });
  await renderApp({ account: designer, initialUrl: '/notifications' });

  await pressText('New proposal');

  expect(await screen.findByText('75 × 300 mm')).toBeOnTheScreen();
});

test('a rep’s entry about a new project opens the project', async () => {
  const rep = await createRep(server);
  await createOpenProject(server, { notes: 'Warm, matt finishes' });
  await renderApp({ account: rep, initialUrl: '/notifications' });

  await pressText('New project in your region');

  expect(await screen.findByText('Warm, matt finishes')).toBeOnTheScreen();
});

test('a rep’s entry about an edited project opens their proposal', async () => {
  const { project, rep } = await createProposal(server, { spec: '75 × 300 mm' });
  await editAsDesigner(project, { title: 'Seongsu bakery' });
  await renderApp({ account: rep, initialUrl: '/notifications' });

  await pressText('Project updated');

  expect(await screen.findByText('75 × 300 mm')).toBeOnTheScreen();
});

test('a recharge entry opens the wallet and becomes read', async () => {
  const rep = await createRep(server);
  await saveEntries(rep.id, 1);
  await renderApp({ account: rep });
  await pressControl('Notifications, some unread');

  await pressText('Recharge confirmed');

  expect(await screen.findByText('Points wallet')).toBeOnTheScreen();
  await waitFor(async () => expect(await getInboxEntries(server, rep.id)).toMatchObject([{ read: true }]));
});

test('an entry whose proposal is gone says so', async () => {
  const designer = await createDesigner(server);
  await saveEntries(designer.id, 1, { type: 'new_proposal', event: 'proposal_received' });
  await renderApp({ account: designer, initialUrl: '/notifications' });

  await pressText('New proposal');

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});

test('a push opens its proposal from a cold start, above Home', async () => {
  const { designer, id } = await createProposal(server, { spec: '75 × 300 mm' });
  const app = await renderApp({ account: designer, launchPush: buildProposalPush(designer.id, id) });
  await screen.findByText('75 × 300 mm');

  await app.goBack();

  expect(await screen.findByText('My projects')).toBeOnTheScreen();
});

test('a launch link survives a profile that loads only after a reconnection', async () => {
  const { designer, id } = await createProposal(server, { spec: '75 × 300 mm' });
  const app = await renderApp({ account: designer });
  await screen.findByText('My projects');
  await app.goOffline();
  await AsyncStorage.removeItem(`mirror:${designer.id}:users/${designer.id}`);
  await app.restartApp({ initialUrl: `/designer/proposals/${id}` });
  await screen.findByText('Waiting for a connection');

  await app.goOnline();

  expect(await screen.findByText('75 × 300 mm')).toBeOnTheScreen();
});

test('a push that arrives in the foreground offers to open its proposal', async () => {
  const { designer, id } = await createProposal(server, { spec: '75 × 300 mm' });
  const app = await renderApp({ account: designer });
  await screen.findByText('My projects');

  await app.receivePush(buildProposalPush(designer.id, id));
  await pressText('View');

  expect(await screen.findByText('75 × 300 mm')).toBeOnTheScreen();
});

test('a recharge push opens the wallet from another tab', async () => {
  const rep = await createRep(server);
  const app = await renderApp({ account: rep });
  await screen.findByText('Project feed');

  await app.openPush({
    title: 'Recharge confirmed',
    body: '',
    data: { notificationId: 'entry-0', userId: rep.id, event: 'recharge_confirmed', refId: 'entry-0' },
  });

  expect(await screen.findByText('Points wallet')).toBeOnTheScreen();
});

test('a push closes the sheet of the screen that it covers', async () => {
  const { designer, id } = await createProposal(server, { spec: '75 × 300 mm' });
  const app = await renderApp({ account: designer, initialUrl: '/designer/settings' });
  await pressText('Delete my account and data');
  await screen.findByText('Delete your account?');

  await app.openPush(buildProposalPush(designer.id, id));

  expect(await screen.findByText('75 × 300 mm')).toBeOnTheScreen();
});

describe('an inbox of 5,000 entries', () => {
  const bulkServer = createBulkDataServer();
  let rep: TestAccount;
  beforeAll(async () => {
    rep = await createRep(bulkServer);
    await createInboxEntries(bulkServer, rep.id, 5000);
  });

  async function openInbox() {
    const app = await renderApp({
      account: rep,
      projectId: bulkServer.projectId,
      initialUrl: '/notifications',
    });
    await screen.findByText('Project 0 is open for proposals.');
    return app;
  }

  test('opens with one page of 30 entries', async () => {
    const app = await openInbox();

    expect(app.countDocumentReads('notifications')).toBe(30);
  });

  test('mounts the rows of the next page in place of the first ones when scrolled', async () => {
    await openInbox();

    await scrollList('inbox-list', 2500);

    expect(await screen.findByText('Project 30 is open for proposals.')).toBeOnTheScreen();
    expect(screen.queryByText('Project 0 is open for proposals.')).toBeNull();
  });
});

test('Mark all read also covers entries beyond the loaded page', async () => {
  const rep = await createRep(server);
  await saveEntries(rep.id, 450);
  await renderApp({ account: rep, initialUrl: '/notifications' });

  await pressControl('Mark all read');

  const unreadEntries = server.collections.notifications
    .where('userId', '==', rep.id)
    .where('read', '==', false)
    .count();
  await waitFor(async () => expect((await unreadEntries.get()).data().count).toBe(0), {
    interval: 500,
    timeout: 60_000,
  });
});

test('the inbox works when the user refuses notifications', async () => {
  const rep = await createRep(server);
  await saveEntries(rep.id, 1);
  const device = createTestDevice();
  device.pushService.isPermissionDenied = true;

  await renderApp({ account: rep, device, initialUrl: '/notifications' });

  expect(await screen.findByText('2 points were added to your wallet.')).toBeOnTheScreen();
});
