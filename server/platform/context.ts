import type { Clock } from './clock';
import type { Database, Db } from './database/database';
import type { Log } from './log';
import type { MediaStore } from './media-store';
import type { Courier } from './messages/courier';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** What a running server has one of. */
export interface Services {
  settings: Settings;
  database: Database;
  clock: Clock;
  secrets: Secrets;
  log: Log;
  media: MediaStore;
  courier: Courier;
  /** Where people reach this server, with no slash at the end. */
  publicUrl(): string;
  /** Has a sweep run in a moment, ahead of its turn. */
  wake(sweepName: string): void;
}

/** What every action is given. */
export interface Context extends Services {
  /** The transaction, when inside one. Always query through this: the embedded database has one connection. */
  db: Db;
  /** One moment for the whole request or batch. */
  now: Date;
  /** Present inside a transaction. */
  afterCommit?: (() => void)[];
}

export interface Caller {
  id: string;
  contact: string;
  type: 'member' | 'business' | 'admin';
  status: 'active' | 'frozen' | 'deleted';
  onboarded: boolean;
  tokenHash: string;
  /** Whether the request's idempotency key had a result when the request came in. */
  hasUsedKey: boolean;
}

export interface UserContext extends Context {
  user: Caller;
}

export function contextOf(services: Services): Context {
  return { db: services.database.db, now: services.clock.now(), ...services };
}
