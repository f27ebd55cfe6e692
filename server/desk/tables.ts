import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../platform/database/columns';
import { payoutBatches } from '../wallet/tables';

/** The latest download of each batch. The file itself is never stored. */
export const payoutFiles = pgTable('payout_files', {
  batchId: uuid()
    .primaryKey()
    .references(() => payoutBatches.id),
  /** The batch's cashouts that it did not hold. Usually there are none, so this is the shorter list. */
  leftOutIds: uuid().array().notNull(),
  downloadedAt: moment().notNull(),
});
