import type { S3Options } from '@/functions/src/release/s3-object-storage';

import { getPort, LOOPBACK_HOST } from '../emulators/ports';

const FIRST_PORT_OFFSET = 20;
export const SEAWEED_SERVICES = ['s3', 'master', 'volume', 'filer'] as const;

/** Each service listens on this port for HTTP, and on the next one for gRPC. */
export function getSeaweedPort(service: (typeof SEAWEED_SERVICES)[number]): number {
  return getPort('app') + FIRST_PORT_OFFSET + 2 * SEAWEED_SERVICES.indexOf(service);
}

export const LOCAL_BUCKET: S3Options = {
  bucketUrl: `http://${LOOPBACK_HOST}:${getSeaweedPort('s3')}/gyeol`,
  region: 'us-east-1',
  accessKeyId: 'local-access-key',
  secretAccessKey: 'local-secret-key',
};
