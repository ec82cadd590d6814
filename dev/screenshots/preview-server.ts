import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { resolveProjectPath } from '../cli/paths';
import { runExpo } from '../cli/run-expo';
import { getPort, LOOPBACK_HOST } from '../emulators/ports';

const EXPORT_DIRECTORY = resolveProjectPath('dev/dist');
const CACHE_SECONDS = 3600;

export async function exportPreview(): Promise<void> {
  console.log('Exporting the browser preview…');
  await runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY], {
    cwd: resolveProjectPath('dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function servePreview(): Promise<void> {
  const server = createServer(
    sirv(EXPORT_DIRECTORY, { single: true, dotfiles: true, maxAge: CACHE_SECONDS }),
  );
  await once(server.listen(getPort('app'), LOOPBACK_HOST), 'listening');
}
