import { runScript } from '../cli/run-script';
import { runProcess } from '../cli/subprocess';
import { startSeaweed } from '../storage/start-seaweed';

runScript(async () => {
  await startSeaweed();
  await runProcess('jest', ['--config', 'tests/storage/jest.config.js', ...process.argv.slice(2)]);
});
