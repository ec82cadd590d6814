import NodeXMLHttpRequest from 'xhr2';

import { LOOPBACK_HOST } from '@/dev/emulators/ports';

// Firestore's React Native build talks over XMLHttpRequest, and sends null where xhr2 expects undefined.
globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null): void {
    super.send(body || undefined);
  }
};

// After a connection error, Firestore probes the internet by fetching an image from google.com.
const nodeFetch = globalThis.fetch;
globalThis.fetch = async (input, init) => {
  const { hostname } = new URL(input instanceof Request ? input.url : input);
  if (hostname && hostname !== LOOPBACK_HOST) throw new TypeError(`Tests may not fetch from ${hostname}.`);
  return nodeFetch(input, init);
};
