export const EMULATOR_PROJECT_ID = 'demo-gyeol';
export const RULES_PROJECT_ID = 'demo-gyeol-rules';
export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_PORT_BASE = 18080;
const MIN_PORT_BASE = 1024;
const MAX_PORT_BASE = 65000;

export const PORT_OFFSETS = {
  app: 0,
  auth: 1,
  firestore: 2,
  firestoreWebSocket: 3,
  functions: 4,
  functionsInspector: 5,
  hub: 6,
  logging: 7,
  eventarc: 8,
  tasks: 9,
  smtp: 10,
  mailbox: 11,
} as const;

export type PortName = keyof typeof PORT_OFFSETS;

function getPortBase(): number {
  const portBase = Number(process.env.GYEOL_PORT_BASE ?? DEFAULT_PORT_BASE);
  if (!Number.isInteger(portBase) || portBase < MIN_PORT_BASE || portBase > MAX_PORT_BASE) {
    throw new Error(
      `GYEOL_PORT_BASE must be an integer from ${MIN_PORT_BASE} to ${MAX_PORT_BASE}, received "${process.env.GYEOL_PORT_BASE ?? ''}".`,
    );
  }
  return portBase;
}

/** Every local port is an offset from GYEOL_PORT_BASE, so that several checkouts can run at once. */
export function getPort(name: PortName): number {
  return getPortBase() + PORT_OFFSETS[name];
}

export function getLoopbackUrl(name: PortName): string {
  return `http://${LOOPBACK_HOST}:${getPort(name)}`;
}
