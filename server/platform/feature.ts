import type { ReportTargetType } from '@vouch/contract/rules/moderation';
import type { SQL } from 'drizzle-orm';
import type { Context } from './context';
import type { Routes } from './http/routes';
import type { PersonalData } from './personal-data';
import type { Sweep } from './sweeps';

/** What a moderator is shown. They may not be able to open the thing itself: its group may be private, or its owner may have blocked them. */
export interface Reported {
  ownerId: string;
  summary: string;
  imageUrls?: string[];
  clipUrl?: string;
}

export interface Reportable {
  /** Undefined when there is no such thing. One feature describes each type. */
  describe?(ctx: Context, id: string): Promise<Reported | undefined>;
  /** Every feature's removal for the type runs, the last feature's first, so an escrow ends before its post goes. */
  remove?(ctx: Context, id: string): Promise<void>;
}

/** All that a feature hands to the rest of the server. */
export interface Feature {
  name: string;
  /** Runs at every start, in a transaction, one process at a time. */
  setUp?(ctx: Context): Promise<void>;
  routes?(routes: Routes): void;
  sweeps?: Sweep[];
  /** Queries for `(account id, coins)`: the escrows and holds that this feature's rows say must be open. */
  backings?: SQL[];
  personalData?: PersonalData;
  reportable?: Partial<Record<ReportTargetType, Reportable>>;
}
