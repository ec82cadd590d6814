import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/emulators/ports';

/** A loopback TCP proxy in front of one emulator, whose connections a test can cut. */
export class ConnectionProxy {
  /** While true, requests reach the emulator but its responses are lost. */
  shouldDropResponses = false;
  /** A request that contains this text turns `shouldDropResponses` on. */
  dropTrigger: string | null = null;

  /** What the emulator has sent, with one item for each connection. */
  readonly responseTexts: string[] = [];

  private isConnected = true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (client) => this.forwardConnection(client));

  constructor(private readonly targetPort: number) {}

  /** Resolves to the port that the proxy listens on. */
  async start(): Promise<number> {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    return (this.server.address() as AddressInfo).port;
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (isConnected) return;
    this.shouldDropResponses = false;
    this.dropTrigger = null;
    for (const socket of this.sockets) socket.destroy();
  }

  stop(): void {
    this.setConnected(false);
    this.server.close();
  }

  private forwardConnection(client: Socket): void {
    if (!this.isConnected) {
      client.destroy();
      return;
    }
    const emulator = connect({ host: LOOPBACK_HOST, port: this.targetPort, noDelay: true });
    for (const socket of [client, emulator]) {
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
      socket.on('error', () => {
        client.destroy();
        emulator.destroy();
      });
    }
    client.on('data', (chunk) => {
      if (this.dropTrigger !== null && chunk.includes(this.dropTrigger)) this.shouldDropResponses = true;
    });
    client.pipe(emulator);
    const connectionIndex = this.responseTexts.push('') - 1;
    emulator.on('data', (chunk) => {
      this.responseTexts[connectionIndex] = `${this.responseTexts[connectionIndex] ?? ''}${chunk.toString()}`;
      if (!this.shouldDropResponses) client.write(chunk);
    });
    emulator.on('end', () => client.end());
  }
}
