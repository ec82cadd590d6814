import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';

import { readResponseText } from '@/functions/src/release/read-response';

import { findProgram } from '../cli/preflight';
import { addCleanup } from '../cli/run-script';
import { startProcess } from '../cli/subprocess';
import { LOOPBACK_HOST } from '../emulators/ports';
import { getSeaweedPort, LOCAL_BUCKET, SEAWEED_SERVICES } from './local-bucket';

const STARTUP_POLLING = { retries: 240, delay: 250 };

function buildServerArguments(dataDirectory: string, configPath: string): string[] {
  return [
    'server',
    `-dir=${dataDirectory}`,
    `-ip=${LOOPBACK_HOST}`,
    `-ip.bind=${LOOPBACK_HOST}`,
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=32',
    '-volume.preStopSeconds=0',
    '-filer',
    '-s3',
    '-s3.iam=false',
    '-s3.port.iceberg=0',
    `-s3.config=${configPath}`,
    ...SEAWEED_SERVICES.flatMap((service) => [
      `-${service}.port=${getSeaweedPort(service)}`,
      `-${service}.port.grpc=${getSeaweedPort(service) + 1}`,
    ]),
  ];
}

/** Repeats the request until the starting server accepts it. */
async function putWhenReady(url: string, body?: string): Promise<void> {
  const client = new AwsClient({ ...LOCAL_BUCKET, service: 's3', retries: 0 });
  await retry(
    async () => readResponseText('SeaweedFS', await client.fetch(url, { method: 'PUT', body })),
    STARTUP_POLLING,
  );
}

async function createWritableBucket(): Promise<void> {
  await putWhenReady(LOCAL_BUCKET.bucketUrl);
  // The first upload creates the bucket's volume.
  await putWhenReady(`${LOCAL_BUCKET.bucketUrl}/readiness-probe`, 'ready');
}

/** Starts an empty SeaweedFS on loopback, which stops when the script that `runScript` runs ends. */
export async function startSeaweed(): Promise<void> {
  const programPath = await findProgram('weed');
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'gyeol-seaweed-'));
  addCleanup(() => rm(dataDirectory, { recursive: true, force: true }));

  const configPath = path.join(dataDirectory, 's3.json');
  const credentials = [{ accessKey: LOCAL_BUCKET.accessKeyId, secretKey: LOCAL_BUCKET.secretAccessKey }];
  await writeFile(
    configPath,
    JSON.stringify({ identities: [{ name: 'gyeol', credentials, actions: ['Admin'] }] }),
  );

  const { child, exitCode } = startProcess(programPath, buildServerArguments(dataDirectory, configPath), {
    cwd: dataDirectory,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  // A graceful shutdown takes many seconds to flush data that is about to be deleted.
  addCleanup(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  const log = child.stderr && text(child.stderr);
  const earlyExit = exitCode.then(async () => {
    throw new Error(`SeaweedFS stopped.\n${(await log) ?? ''}`);
  });
  await Promise.race([createWritableBucket(), earlyExit]);
}
