import { runScript } from '../cli/run-script';
import { runProcess } from '../cli/subprocess';
import { startEmulators } from '../emulators/start-emulators';

runScript(async () => {
  const { exited } = await startEmulators();
  await Promise.race([runProcess('jest', process.argv.slice(2)), exited]);
});
