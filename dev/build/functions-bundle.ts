import type { BuildOptions } from 'esbuild';

import functionsManifest from '../../functions/package.json';
import { resolveProjectPath } from '../cli/paths';

/**
 * A deploy uploads one directory, so domain/, locales/ and every library that functions/package.json
 * does not list are bundled into `<packageDirectory>/lib/index.js`.
 */
export function getFunctionsBuildOptions(entryPoint: string, packageDirectory: string): BuildOptions {
  return {
    absWorkingDir: resolveProjectPath(),
    entryPoints: [entryPoint],
    outfile: resolveProjectPath(packageDirectory, functionsManifest.main),
    external: Object.keys(functionsManifest.dependencies),
    bundle: true,
    platform: 'node',
    target: `node${functionsManifest.engines.node}`,
    sourcemap: true,
    logLevel: 'warning',
  };
}
