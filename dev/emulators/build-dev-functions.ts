import { copyFile } from 'node:fs/promises';

import { context } from 'esbuild';

import { getFunctionsBuildOptions } from '../build/functions-bundle';
import { resolveProjectPath } from '../cli/paths';
import { addCleanup } from '../cli/run-script';

export const DEV_FUNCTIONS_DIRECTORY = 'dev/functions/dist';

/** Bundles the dev entry point of the functions. The emulator reloads it after each rebuild. */
export async function buildDevFunctions({ shouldWatch }: { shouldWatch: boolean }): Promise<void> {
  const builder = await context(getFunctionsBuildOptions('dev/functions/index.ts', DEV_FUNCTIONS_DIRECTORY));
  addCleanup(() => builder.dispose());
  await builder.rebuild();
  await copyFile(
    resolveProjectPath('functions/package.json'),
    resolveProjectPath(DEV_FUNCTIONS_DIRECTORY, 'package.json'),
  );
  if (shouldWatch) await builder.watch();
}
