import { SEED_PROJECT_IDS } from '../../seed/seed-ids';
import { withGenericStates, type Scenario } from '../scenario';

const feed = { screen: 'feed', account: 'rep', path: '/rep/feed' };
const project = { screen: 'rep-project', account: 'rep', path: `/rep/projects/${SEED_PROJECT_IDS.cafe}` };
const newProjectPath = `/rep/projects/${SEED_PROJECT_IDS.boutique}`;

export const scenarios: Scenario[] = [
  ...withGenericStates(feed),
  { ...feed, state: 'empty', account: 'rep-empty' },
  { ...feed, state: 'other-regions', steps: (app) => app.scrollBy(2000) },
  { ...feed, state: 'region-dialog', steps: (app) => app.press(app.t('feed.allRegions')) },

  ...withGenericStates(project),
  { ...project, state: 'brief', steps: (app) => app.scrollBy(2000) },
  { ...project, state: 'gone', path: `/rep/projects/${SEED_PROJECT_IDS.poolVilla}` },
  { ...project, state: 'limit-reached', path: `/rep/projects/${SEED_PROJECT_IDS.office}` },
  { ...project, state: 'no-points', account: 'rep-no-points' },
  {
    ...project,
    state: 'end-date-passed',
    path: newProjectPath,
    prepare: (firestore) =>
      firestore
        .doc(`projects/${SEED_PROJECT_IDS.boutique}`)
        .update({ startDate: '2026-03-02', endDate: '2026-04-30' }),
  },
  {
    ...project,
    state: 'pdf',
    prepare: (firestore) =>
      firestore.doc(`media/${SEED_PROJECT_IDS.cafe}_0`).update({
        kind: 'floorplan',
        mime: 'application/pdf',
        thumbnailPath: null,
        fileName: '평면도 1층 #2.PDF',
      }),
  },
  { ...project, state: 'report-dialog', steps: (app) => app.press(app.t('reports.title.project')) },
  {
    ...project,
    state: 'report-invalid',
    steps: async (app) => {
      await app.press(app.t('reports.title.project'));
      await app.press(app.t('reports.submit'));
    },
  },
];
