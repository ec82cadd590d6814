import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { getRecordedPushes } from '@/dev/functions/recorded-pushes';
import { CATEGORIES } from '@/domain/catalog';
import { updateUser } from '@/repositories/users';
import { renderApp } from '@/tests/support/app/render-app';
import { getListTexts } from '@/tests/support/app/list-queries';
import { pressControl, pressText, scrollList, waitUntilTextIsGone } from '@/tests/support/app/user-actions';
import { createRep } from '@/tests/support/server/accounts';
import { closeAsDesigner, editAsDesigner, setRepBlocked } from '@/tests/support/server/arrangements';
import {
  createBulkDataServer,
  createOpenProjects,
  getNationwideFields,
} from '@/tests/support/server/bulk-data';
import { createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getEmulatorServer, type TestServer } from '@/tests/support/server/test-server';

const server = getEmulatorServer();
const EMPTY_FEED_TEXT = 'No matching projects — widen categories or regions';

const getProjectTitles = () => getListTexts(/café$/);

test('acceptance check 2: a matching rep gets a priority push, and the project is first in their feed', async () => {
  const rep = await createRep(server, { categories: ['tile'], regions: ['seoul'] });
  await createOpenProject(server, { title: 'Haeundae café', region: 'busan' });
  await renderApp({ account: rep });
  await screen.findByText('Haeundae café');

  await createOpenProject(server, { title: 'Seongsu café', region: 'seoul' });

  await waitFor(() => expect(getProjectTitles()).toEqual(['Seongsu café', 'Haeundae café']));
  await waitFor(async () =>
    expect(await getRecordedPushes(server.firestore, rep.id)).toMatchObject([{ priority: 'high' }]),
  );
});

test('acceptance check 3: a tile project is not in the feed of a flooring rep', async () => {
  const rep = await createRep(server, { categories: ['flooring'] });
  await createOpenProject(server, { categories: ['tile'] });

  await renderApp({ account: rep });

  expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
});

test('a project in the rep’s region ranks above a newer one elsewhere, with all ten categories', async () => {
  const rep = await createRep(server, { categories: [...CATEGORIES], regions: ['jeju'] });
  await createOpenProject(server, { title: 'Aewol café', region: 'jeju' });
  await createOpenProject(server, { title: 'Seongsu café', region: 'seoul' });
  await createOpenProject(server, { title: 'Gyeongju café', region: 'gyeongbuk' });

  await renderApp({ account: rep });

  await waitFor(() => expect(getProjectTitles()).toEqual(['Aewol café', 'Gyeongju café', 'Seongsu café']));
});

describe('filters', () => {
  beforeEach(async () => {
    const rep = await createRep(server, { categories: ['tile', 'stone'] });
    await createOpenProject(server, { title: 'Seongsu café', region: 'seoul', categories: ['stone'] });
    await createOpenProject(server, { title: 'Haeundae café', region: 'busan', categories: ['tile'] });
    await renderApp({ account: rep });
    await screen.findByText('Seongsu café');
  });

  test('a category keeps only its projects', async () => {
    await pressControl('Tile');

    await waitFor(() => expect(getProjectTitles()).toEqual(['Haeundae café']));
  });

  test('a region keeps only its projects', async () => {
    await pressControl('Region: All regions');
    await pressControl('Busan', 'radio');

    await waitFor(() => expect(getProjectTitles()).toEqual(['Haeundae café']));
  });
});

test('a category that the rep adds to their profile brings its projects into the open feed', async () => {
  const rep = await createRep(server, { categories: ['flooring'] });
  await createOpenProject(server, { categories: ['tile'] });
  const app = await renderApp({ account: rep });
  await screen.findByText(EMPTY_FEED_TEXT);

  await updateUser(app.getFirebase(), rep.id, { categories: ['flooring', 'tile'] });

  expect(await screen.findByText('Seongsu café')).toBeOnTheScreen();
});

describe('an open feed with one project', () => {
  async function openFeed() {
    const rep = await createRep(server);
    const project = await createOpenProject(server);
    const app = await renderApp({ account: rep });
    await screen.findByText('Seongsu café');
    return { rep, project, app };
  }

  test('shows the designer’s edit', async () => {
    const { project } = await openFeed();

    await editAsDesigner(project, { title: 'Yeonnam café' });

    expect(await screen.findByText('Yeonnam café')).toBeOnTheScreen();
  });

  test('drops the project when it closes', async () => {
    const { project } = await openFeed();

    await closeAsDesigner(project, 'completed');

    expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
  });

  test('marks the project once the rep has answered it', async () => {
    const { rep, project } = await openFeed();

    await createProposal(server, { rep, project });

    expect(await screen.findByText('Proposal sent')).toBeOnTheScreen();
  });

  test('hides the project on a block, and shows it again on an unblock', async () => {
    const { rep, project } = await openFeed();
    await createProposal(server, { rep, project });
    await setRepBlocked({ designer: project.designer, rep });
    await screen.findByText(EMPTY_FEED_TEXT);

    await setRepBlocked({ designer: project.designer, rep }, false);

    expect(await screen.findByText('Seongsu café')).toBeOnTheScreen();
  });

  test('lets the rep open the project after an offline restart', async () => {
    const { app } = await openFeed();
    await app.goOffline();
    await app.restartApp();

    await pressText('Seongsu café');

    expect(await screen.findByText('Write proposal')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('shows a project that was published while offline once the connection returns', async () => {
    const { app } = await openFeed();
    await app.goOffline();
    await createOpenProject(server, { title: 'Yeonnam café' });

    await app.goOnline();

    expect(await screen.findByText('Yeonnam café')).toBeOnTheScreen();
    await waitUntilTextIsGone('Offline');
  });

  test('fetches only a new project after a restart, and no unchanged one', async () => {
    const { app } = await openFeed();
    await app.goOffline();
    await createOpenProject(server, { title: 'Yeonnam café' });
    await app.restartApp();

    await app.goOnline();

    await screen.findByText('Yeonnam café');
    expect(app.countDocumentReads('projects')).toBe(1);
  });
});

describe('paging', () => {
  let bulkServer: TestServer;
  beforeEach(() => {
    bulkServer = createBulkDataServer();
  });

  test('scrolling to the end loads the next page, and fetches each project once', async () => {
    const rep = await createRep(bulkServer);
    await createOpenProjects(bulkServer, 15);
    const app = await renderApp({ account: rep, projectId: bulkServer.projectId });
    await screen.findByText('Project 0');

    await scrollList('feed-list', 700);

    expect(await screen.findByText('Project 14')).toBeOnTheScreen();
    expect(app.countDocumentReads('projects')).toBe(15);
  });

  test('the next page continues with other regions when the rep’s own filled the first', async () => {
    const rep = await createRep(bulkServer, { regions: ['seoul'] });
    await createOpenProjects(bulkServer, 15, (index) => ({ region: index < 12 ? 'seoul' : 'busan' }));
    await renderApp({ account: rep, projectId: bulkServer.projectId });
    await screen.findByText('Project 0');

    await scrollList('feed-list', 700);

    expect(await screen.findByText('Project 14')).toBeOnTheScreen();
  });

  test('other regions appear when the own projects that filled the page close', async () => {
    const rep = await createRep(bulkServer, { regions: ['seoul'] });
    await createOpenProjects(bulkServer, 13, (index) => ({ region: index < 12 ? 'seoul' : 'busan' }));
    await renderApp({ account: rep, projectId: bulkServer.projectId });
    await screen.findByText('Project 0');

    await Promise.all(range(12).map((index) => bulkServer.firestore.doc(`feedIndex/bulk-${index}`).delete()));

    expect(await screen.findByText('Project 12')).toBeOnTheScreen();
  });

  test('it does not read the rep’s proposals for closed projects', async () => {
    const { rep } = await createProposal(bulkServer);
    const closed = await createProposal(bulkServer, { rep });
    await bulkServer.collections.proposals.doc(closed.id).update({ projectStatus: 'completed' });

    const app = await renderApp({ account: rep, projectId: bulkServer.projectId });

    await screen.findByText('Proposal sent');
    expect(app.countDocumentReads('proposals')).toBe(1);
  });

  test('pages whose projects are all hidden by a block do not end the feed', async () => {
    const { rep, designer, project } = await createProposal(bulkServer);
    await closeAsDesigner(project, 'completed');
    await setRepBlocked({ designer, rep });
    await createOpenProjects(bulkServer, 31, (index) => (index < 30 ? { designerId: designer.id } : {}));

    await renderApp({ account: rep, projectId: bulkServer.projectId });

    expect(await screen.findByText('Project 30')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Project \d+$/)).toHaveLength(1);
  });

  test.each([1000, 10_000])(
    'the first page reads 12 index entries and 12 projects out of %i open projects',
    async (projectCount) => {
      const rep = await createRep(bulkServer, {
        categories: ['tile', 'stone'],
        regions: ['seoul', 'gyeonggi'],
      });
      await createOpenProjects(bulkServer, projectCount, getNationwideFields);

      const app = await renderApp({ account: rep, projectId: bulkServer.projectId });

      await screen.findByText('Project 0');
      expect([app.countDocumentReads('feedIndex'), app.countDocumentReads('projects')]).toEqual([12, 12]);
    },
    180_000,
  );
});
