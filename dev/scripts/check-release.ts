import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { getFunctionsBuildOptions } from '../build/functions-bundle';
import { resolveProjectPath } from '../cli/paths';
import { runScript } from '../cli/run-script';
import { runExpo } from '../cli/run-expo';

const MAX_APP_BYTES = 8_000_000;
const PLATFORMS = ['ios', 'android'] as const;
const EXPORT_DIRECTORY = resolveProjectPath('dist');
const NON_RELEASE_SOURCE = /^\/?(dev|tests|benchmarks)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content;
}

/** `sources` are relative to the repository root. Finding `entryPoint` among them proves that. */
function assertOnlyReleaseSources(bundleName: string, entryPoint: string, sources: string[]): void {
  if (!sources.includes(entryPoint))
    throw new Error(`The sources of the ${bundleName} bundle lack ${entryPoint}.`);
  const devSources = sources.filter((source) => NON_RELEASE_SOURCE.test(source));
  if (devSources.length > 0) throw new Error(`The ${bundleName} bundle contains ${devSources.join(', ')}.`);
}

async function checkFunctions(): Promise<void> {
  const entryPoint = 'functions/src/index.ts';
  const { metafile } = await build({ ...getFunctionsBuildOptions(entryPoint, 'functions'), metafile: true });
  assertOnlyReleaseSources('functions', entryPoint, Object.keys(metafile.inputs));
  console.log('functions: no dev code');
}

async function checkApp(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', EXPORT_DIRECTORY], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const { fileMetadata } = await readJson<ExportMetadata>(path.join(EXPORT_DIRECTORY, 'metadata.json'));

  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = await readJson<{ sources: string[] }>(path.join(EXPORT_DIRECTORY, `${bundle}.map`));
    assertOnlyReleaseSources(platform, '/index.tsx', sources);

    let byteLength = 0;
    for (const filePath of new Set([bundle, ...assets.map((asset) => asset.path)])) {
      byteLength += (await stat(path.join(EXPORT_DIRECTORY, filePath))).size;
    }
    if (byteLength > MAX_APP_BYTES) {
      throw new Error(
        `The ${platform} bytecode and assets are ${byteLength} bytes. The limit is ${MAX_APP_BYTES}.`,
      );
    }
    console.log(`${platform}: no dev code, ${(byteLength / 1e6).toFixed(2)} MB of bytecode and assets`);
  }
}

runScript(async () => {
  await checkFunctions();
  await checkApp();
});
