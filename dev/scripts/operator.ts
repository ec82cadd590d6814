import { runScript } from '../cli/run-script';
import { assertEmulatorsAreRunning } from '../emulators/emulator-api';
import { applyEmulatorEnvironment } from '../emulators/environment';
import { EMULATOR_PROJECT_ID } from '../emulators/ports';
import { createEmulatorAdminApp } from '../functions/admin-app';
import { COMMANDS } from '../operator/commands';

const USAGE = [
  'Usage: npm run operator -- <command>',
  ...Object.entries(COMMANDS).map(
    ([name, { parameters, description }]) => `  ${[name, ...parameters].join(' ').padEnd(44)}${description}`,
  ),
].join('\n');

runScript(async () => {
  const [name, ...values] = process.argv.slice(2);
  if (name === undefined) {
    console.log(USAGE);
    return;
  }
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (command?.parameters.length !== values.length) throw new Error(USAGE);

  await assertEmulatorsAreRunning();
  applyEmulatorEnvironment();
  createEmulatorAdminApp(EMULATOR_PROJECT_ID);
  await command.execute(values[0] ?? '', values[1] ?? '');
});
