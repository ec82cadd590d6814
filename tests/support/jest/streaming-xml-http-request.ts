import { request, type ClientRequest, type IncomingHttpHeaders } from 'node:http';

const READY_STATES = { opened: 1, headersReceived: 2, loading: 3, done: 4 };

/**
 * The part of XMLHttpRequest that Firestore's React Native build uses. As on a phone, `responseText` grows while the
 * response arrives. Without that, Firestore falls back to long polling, in which the emulator sometimes stalls a listener.
 */
export class StreamingXmlHttpRequest {
  onreadystatechange: (() => void) | null = null;
  readyState = 0;
  status = 0;
  responseText = '';

  private clientRequest: ClientRequest | undefined;
  private responseHeaders: IncomingHttpHeaders = {};

  open(method: string, url: string) {
    // The emulator closes a connection after some responses without saying so, and a request that reuses it fails.
    this.clientRequest = request(url, { method, agent: false });
    this.clientRequest.on('error', () => this.reportFailure());
    this.clientRequest.on('response', (response) => {
      this.status = response.statusCode ?? 0;
      this.responseHeaders = response.headers;
      response.setEncoding('utf8');
      response.on('data', (text: string) => {
        this.responseText += text;
        this.setReadyState(READY_STATES.loading);
      });
      response.on('end', () => this.setReadyState(READY_STATES.done));
      response.on('error', () => this.reportFailure());
      this.setReadyState(READY_STATES.headersReceived);
    });
    this.setReadyState(READY_STATES.opened);
  }

  setRequestHeader(name: string, value: string) {
    this.clientRequest?.setHeader(name, value);
  }

  send(body?: string | null) {
    this.clientRequest?.end(body ?? undefined);
  }

  abort() {
    this.onreadystatechange = null;
    this.clientRequest?.destroy();
  }

  getResponseHeader(name: string) {
    return this.responseHeaders[name.toLowerCase()]?.toString() ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${String(value)}\r\n`)
      .join('');
  }

  private reportFailure() {
    if (this.readyState === READY_STATES.done) return;
    this.status = 0;
    this.setReadyState(READY_STATES.done);
  }

  private setReadyState(readyState: number) {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}
