import { call } from '@/lib/api/client';
import { randomKey } from '@/lib/random-key';
import type { PushGateway, PushMessage } from './gateway';

/** Delivers from a queue on the device, which tests fill by hand and the app from the server's Activity. One serves one sign-in. */
export class LocalPushGateway implements PushGateway {
  private readonly token = `local-${randomKey()}`;
  private readonly queue: PushMessage[] = [];
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private cursor?: string;

  async register(): Promise<string> {
    return this.token;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    this.enqueue();
    return () => void this.handlers.delete(handler);
  }

  /** Messages wait until someone listens. */
  enqueue(...messages: PushMessage[]): void {
    this.queue.push(...messages);
    if (this.handlers.size === 0) return;
    for (const message of this.queue.splice(0)) this.handlers.forEach((handler) => handler(message));
  }

  /** Queues the Activity that is new since the last time. The first time only finds the place to start from. */
  async fetchMessages(): Promise<string> {
    const { items, cursor } = await call('GET /me/push-messages', { query: { cursor: this.cursor } });
    // Two fetches can overlap, and both bring the same items.
    const before = this.cursor ?? '';
    if (cursor > before) this.cursor = cursor;
    this.enqueue(...items.filter(({ id }) => id > before));
    return cursor;
  }
}
