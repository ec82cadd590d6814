import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { getPort, type PortName } from '../emulators/ports';

const INSTALL_HINTS = {
  firebase: 'Install the Firebase CLI with "npm install -g firebase-tools@14".',
  java: 'Install Java 17 or later, which runs the Firestore emulator.',
  weed: 'Install SeaweedFS 4, for example the seaweedfs package of conda-forge.',
  chromium: 'Install Chromium, or set CHROMIUM_PATH to a Chrome executable.',
};

/** Returns the path of a prerequisite on PATH, or throws an error that says how to install it. */
export async function findProgram(name: keyof typeof INSTALL_HINTS): Promise<string> {
  const programPath = await which(name, { nothrow: true });
  if (!programPath) throw new Error(`"${name}" is not on PATH. ${INSTALL_HINTS[name]}`);
  return programPath;
}

export async function assertPortIsFree(name: PortName, host: string): Promise<void> {
  const port = getPort(name);
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new Error(
      `Port ${port} (${name}) is not available on ${host}. Stop the program that uses it, or set GYEOL_PORT_BASE to another value.`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}
