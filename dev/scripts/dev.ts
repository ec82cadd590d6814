import { networkInterfaces } from 'node:os';

import { resolveProjectPath } from '../cli/paths';
import { assertPortIsFree } from '../cli/preflight';
import { runScript } from '../cli/run-script';
import { runExpo } from '../cli/run-expo';
import { getLoopbackUrl, getPort, LOOPBACK_HOST } from '../emulators/ports';
import { startEmulators } from '../emulators/start-emulators';
import { seedEmulators } from '../seed/seed-emulators';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/test-logins';

const ALL_INTERFACES = '0.0.0.0';

function getPhoneUrls(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${getPort('app')}`);
}

function printInstructions(isLoopbackOnly: boolean): void {
  const emailWidth = Math.max(...TEST_LOGINS.map(({ email }) => email.length));
  console.log(`\nTest logins (password: ${TEST_PASSWORD})`);
  for (const { email, description } of TEST_LOGINS)
    console.log(`  ${email.padEnd(emailWidth)}  ${description}`);
  console.log(`\nBrowser preview: ${getLoopbackUrl('app')}`);
  if (!isLoopbackOnly) {
    console.log(`Phone on the same network, in Expo Go: ${getPhoneUrls().join(' or ')}`);
    console.log('  An iPhone also needs an Expo account: see docs/device-checks.md.');
  }
  console.log('Back office: npm run operator\nPress Ctrl-C to stop.\n');
}

runScript(async () => {
  const isLoopbackOnly = process.env.GYEOL_LOOPBACK_ONLY === '1';
  const host = isLoopbackOnly ? LOOPBACK_HOST : ALL_INTERFACES;
  await assertPortIsFree('app', host);

  const { exited } = await startEmulators({ host, isInteractive: true });
  console.log('Seeding…');
  await seedEmulators();
  printInstructions(isLoopbackOnly);

  const expo = runExpo(
    [
      'start',
      resolveProjectPath('dev'),
      '--port',
      String(getPort('app')),
      isLoopbackOnly ? '--localhost' : '--lan',
    ],
    { isInteractive: process.stdout.isTTY && !isLoopbackOnly },
  );
  await Promise.race([expo, exited]);
});
