import type { PushMessage, PushRegistration, PushService } from '@/services/bindings';

type PushHandler = (message: PushMessage) => void;

export class FakePushService implements PushService {
  /** While true, `register` answers as when the user refuses notifications. */
  isPermissionDenied = false;

  private readonly receiveHandlers = new Set<PushHandler>();
  private readonly openHandlers = new Set<PushHandler>();
  private launchMessage: PushMessage | null = null;

  constructor(readonly registration: PushRegistration) {}

  register(): Promise<PushRegistration | null> {
    return Promise.resolve(this.isPermissionDenied ? null : this.registration);
  }

  onReceive(handler: PushHandler): () => void {
    this.receiveHandlers.add(handler);
    return () => this.receiveHandlers.delete(handler);
  }

  onOpen(handler: PushHandler): () => void {
    this.openHandlers.add(handler);
    const { launchMessage } = this;
    this.launchMessage = null;
    if (launchMessage) handler(launchMessage);
    return () => this.openHandlers.delete(handler);
  }

  emitReceive(message: PushMessage): void {
    for (const handler of this.receiveHandlers) handler(message);
  }

  /** Taps a push. If the app is not listening yet, it is the push that launched the app. */
  emitOpen(message: PushMessage): void {
    if (this.openHandlers.size === 0) this.launchMessage = message;
    for (const handler of this.openHandlers) handler(message);
  }
}
