import { readFile, writeFile } from 'node:fs/promises';

import { compact } from 'es-toolkit';

import { indexes } from '../../firestore.indexes.json';
import { resolveProjectPath } from '../cli/paths';
import { runScript } from '../cli/run-script';
import { runProcess } from '../cli/subprocess';
import { getIndexUsage } from '../emulators/emulator-api';
import { findMissingIndexes } from '../emulators/index-usage';
import { EMULATOR_PROJECT_ID, getPort, RULES_PROJECT_ID } from '../emulators/ports';
import { startEmulators } from '../emulators/start-emulators';

/** The emulator runs any query, but production refuses one whose composite index is not deployed. */
async function assertIndexesAreDeclared(projectIds: string[]): Promise<void> {
  const missingEntries = new Set<string>();
  for (const projectId of new Set(projectIds)) {
    for (const index of findMissingIndexes(await getIndexUsage(projectId), indexes)) {
      missingEntries.add(JSON.stringify(index));
    }
  }
  if (missingEntries.size > 0) {
    throw new Error(['firestore.indexes.json lacks these entries:', ...missingEntries].join('\n'));
  }
}

runScript(async () => {
  const { exited } = await startEmulators();
  const projectIdsFile = resolveProjectPath('.cache', `project-ids-${getPort('app')}.txt`);
  await writeFile(projectIdsFile, `${EMULATOR_PROJECT_ID}\n${RULES_PROJECT_ID}\n`);

  const env = { GYEOL_PROJECT_IDS_FILE: projectIdsFile };
  await Promise.race([runProcess('jest', process.argv.slice(2), { env }), exited]);
  await assertIndexesAreDeclared(compact((await readFile(projectIdsFile, 'utf8')).split('\n')));
});
