import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import firebaseConfig from '../../firebase.json';
import { resolveProjectPath } from '../cli/paths';
import { addCleanup } from '../cli/run-script';
import { startProcess } from '../cli/subprocess';
import { DEV_FUNCTIONS_DIRECTORY } from './build-dev-functions';
import { NO_METADATA_ENVIRONMENT } from './environment';
import { EMULATOR_PROJECT_ID, getPort, LOOPBACK_HOST } from './ports';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

export interface FirebaseCliOptions {
  /** The interface that Auth, Firestore and Functions listen on. */
  host: string;
  /** Runs each request in its own process, as production does. Otherwise one process runs them in turn. */
  isParallel: boolean;
  /** Receives each line that the CLI prints once it is ready, which includes the functions' logs. */
  onOutput: (line: string) => void;
}

function buildEmulatorConfig(configDirectory: string, host: string): object {
  return {
    firestore: { rules: resolveProjectPath(firebaseConfig.firestore.rules) },
    functions: { source: path.relative(configDirectory, resolveProjectPath(DEV_FUNCTIONS_DIRECTORY)) },
    emulators: {
      auth: { host, port: getPort('auth') },
      firestore: { host, port: getPort('firestore'), websocketPort: getPort('firestoreWebSocket') },
      functions: { host, port: getPort('functions') },
      hub: { host: LOOPBACK_HOST, port: getPort('hub') },
      logging: { host: LOOPBACK_HOST, port: getPort('logging') },
      eventarc: { host: LOOPBACK_HOST, port: getPort('eventarc') },
      tasks: { host: LOOPBACK_HOST, port: getPort('tasks') },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/**
 * The CLI gets its own temporary and settings directory. Its hub locator file then cannot collide with
 * another checkout's, it holds no production login, and it does not download its message of the day.
 */
async function createCliEnvironment(): Promise<Record<string, string>> {
  const directory = await mkdtemp(path.join(tmpdir(), 'gyeol-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  await mkdir(path.join(directory, 'configstore'));
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...NO_METADATA_ENVIRONMENT,
    TMPDIR: directory,
    XDG_CONFIG_HOME: directory,
    NO_UPDATE_NOTIFIER: '1',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? '-Xmx768m -XX:+UseSerialGC',
  };
}

/** Resolves when the emulators accept requests. `exited` rejects if they stop before the script does. */
export async function startFirebaseCli(options: FirebaseCliOptions): Promise<{ exited: Promise<never> }> {
  const workingDirectory = resolveProjectPath('.cache', `emulators-${getPort('app')}`);
  await mkdir(workingDirectory, { recursive: true });
  await writeFile(
    path.join(workingDirectory, 'firebase.json'),
    JSON.stringify(buildEmulatorConfig(workingDirectory, options.host), null, 2),
  );

  const cliArguments = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    EMULATOR_PROJECT_ID,
  ];
  if (!options.isParallel) cliArguments.push('--inspect-functions', String(getPort('functionsInspector')));

  // Detached, so that Ctrl-C reaches the CLI once: a second signal makes it exit without stopping Java.
  const { child, exitCode } = startProcess('firebase', cliArguments, {
    cwd: workingDirectory,
    env: await createCliEnvironment(),
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });

  const startupLines: string[] = [];
  let isReady = false;
  const ready = new Promise<void>((resolve, reject) => {
    const handleLine = (line: string): void => {
      if (isReady) {
        options.onOutput(stripVTControlCharacters(line));
        return;
      }
      startupLines.push(line);
      if (line.includes(LOAD_FAILURE_MESSAGE)) reject(new Error(startupLines.join('\n')));
      isReady = line.includes(READY_MESSAGE);
      if (isReady) resolve();
    };
    for (const stream of [child.stdout, child.stderr]) {
      if (stream) createInterface(stream).on('line', handleLine);
    }
  });
  const exited = exitCode.then(() => {
    const reason = isReady ? `See the logs in ${workingDirectory}.` : `\n${startupLines.join('\n')}`;
    throw new Error(`The Firebase emulators stopped. ${reason}`);
  });

  await Promise.race([ready, exited]);
  return { exited };
}
