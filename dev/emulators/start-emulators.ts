import { assertPortIsFree, findProgram } from '../cli/preflight';
import { buildDevFunctions } from './build-dev-functions';
import { enableEmailPrivacy } from './emulator-api';
import { applyEmulatorEnvironment } from './environment';
import { startFirebaseCli } from './firebase-cli';
import { startMailServer, type ReceivedMail } from './mail-server';
import { LOOPBACK_HOST, PORT_OFFSETS, type PortName } from './ports';

const EMULATOR_PORT_NAMES = (Object.keys(PORT_OFFSETS) as PortName[]).filter((name) => name !== 'app');

/** The CLI's progress and summary lines. What remains is warnings and the functions' own logs. */
const ROUTINE_OUTPUT =
  /^[i✔┌│├└]|^\s*$|Emulator Hub|reserved ports|^Issues\?|request verification passed|Debugger listening|For help, see/;

/** Auth sends no mail. It logs each verification and password reset link as a progress line instead. */
const AUTH_LINK_OUTPUT = /follow this link: /;

interface EmulatorOptions {
  /** The interface that Auth, Firestore and Functions listen on. Defaults to loopback. */
  host?: string;
  /** Runs functions concurrently, at about 180 MB for each function and concurrent request. */
  isParallel?: boolean;
  /** Rebuilds the functions when their source changes, and prints their logs and each mail. */
  isInteractive?: boolean;
}

function printMail({ recipients, subject, links }: ReceivedMail): void {
  console.log([`Mail to ${recipients.join(', ')}: ${subject}`, ...links].join('\n  '));
}

function printOutput(line: string): void {
  if (AUTH_LINK_OUTPUT.test(line) || !ROUTINE_OUTPUT.test(line)) console.log(line);
}

/**
 * Builds the functions and starts the emulators and the local mail server. They stop when the script
 * that `runScript` runs ends.
 */
export async function startEmulators({
  host = LOOPBACK_HOST,
  isParallel = false,
  isInteractive = false,
}: EmulatorOptions = {}): Promise<{ exited: Promise<never> }> {
  await findProgram('firebase');
  await findProgram('java');
  for (const name of EMULATOR_PORT_NAMES) await assertPortIsFree(name, host);

  console.log('Starting the Firebase emulators…');
  await buildDevFunctions({ shouldWatch: isInteractive });
  await startMailServer((mail) => {
    if (isInteractive) printMail(mail);
  });
  const emulators = await startFirebaseCli({
    host,
    isParallel,
    onOutput: (line) => {
      if (isInteractive) printOutput(line);
    },
  });
  applyEmulatorEnvironment();
  await enableEmailPrivacy();
  return emulators;
}
