import { appendFileSync } from 'node:fs';

import { getApps } from 'firebase-admin/app';

// `npm test` checks the index usage of each Firestore project that is listed in this file.
afterAll(() => {
  const filePath = process.env.GYEOL_PROJECT_IDS_FILE;
  if (filePath)
    appendFileSync(
      filePath,
      getApps()
        .map((app) => `${app.options.projectId ?? ''}\n`)
        .join(''),
    );
});
