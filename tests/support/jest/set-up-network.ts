import { LOOPBACK_HOST } from '@/dev/emulators/ports';

import { StreamingXmlHttpRequest } from './streaming-xml-http-request';

Object.assign(globalThis, { XMLHttpRequest: StreamingXmlHttpRequest });

// After a connection error, Firestore probes the internet by fetching an image from google.com.
const nodeFetch = globalThis.fetch;
globalThis.fetch = async (input, init) => {
  const { hostname } = new URL(input instanceof Request ? input.url : input);
  if (hostname && hostname !== LOOPBACK_HOST) throw new TypeError(`Tests may not fetch from ${hostname}.`);
  return nodeFetch(input, init);
};
