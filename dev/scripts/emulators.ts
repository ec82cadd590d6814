import { parseArgs } from 'node:util';

import { runScript } from '../cli/run-script';
import { getLoopbackUrl } from '../emulators/ports';
import { startEmulators } from '../emulators/start-emulators';

runScript(async () => {
  const { values } = parseArgs({ options: { parallel: { type: 'boolean' } } });
  const { exited } = await startEmulators({ isParallel: values.parallel, isInteractive: true });
  console.log(`The emulators are ready (Firestore: ${getLoopbackUrl('firestore')}). Press Ctrl-C to stop.`);
  await exited;
});
