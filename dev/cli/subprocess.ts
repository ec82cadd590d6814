import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { addCleanup } from './run-script';

export type ProcessOptions = Omit<SpawnOptions, 'env'> & { env?: Record<string, string | undefined> };

/** Starts a program, with this process's environment plus `options.env`, and stops it when the script ends. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: ProcessOptions = {},
): { child: ChildProcess; exitCode: Promise<number | null> } {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  addCleanup(async () => {
    child.kill();
    await exitCode;
  });
  return { child, exitCode };
}

/** Runs a program to its end, and throws unless it succeeds. */
export async function runProcess(
  command: string,
  commandArguments: string[],
  options?: ProcessOptions,
): Promise<void> {
  const exitCode = await startProcess(command, commandArguments, options).exitCode;
  if (exitCode !== 0)
    throw new Error(`${command} exited with code ${exitCode ?? 'none (killed by a signal)'}.`);
}
