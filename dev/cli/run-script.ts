import { constants } from 'node:os';

type Cleanup = () => Promise<void>;

const cleanups: Cleanup[] = [];
let shutdown: Promise<never> | undefined;

/** Registers work for the end of the script, whether it succeeds, fails or is interrupted. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

async function runCleanupsAndExit(exitCode: number): Promise<never> {
  for (const cleanup of cleanups) {
    await cleanup().catch(console.error);
  }
  process.exit(exitCode);
}

function exitScript(exitCode: number): void {
  shutdown ??= runCleanupsAndExit(exitCode);
}

function handleError(error: unknown): void {
  if (!shutdown) console.error(error instanceof Error ? error.message : error);
  exitScript(1);
}

/** Runs a command-line script. An error is printed as its message, without a stack trace. */
export function runScript(script: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => {
      exitScript(128 + constants.signals[signal]);
    });
  }
  process.on('uncaughtException', handleError);
  script().then(() => exitScript(0), handleError);
}
