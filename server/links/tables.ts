import { SHARE_ITEM_TYPES } from '@vouch/contract/rules/links';
import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { moment } from '../platform/database/columns';

/** A link goes when its sharer is erased, so what names one keeps its id without a foreign key. */
export const shareLinks = pgTable(
  'share_links',
  {
    id: uuid().primaryKey(),
    sharerId: uuid()
      .notNull()
      .references(() => users.id),
    itemType: text({ enum: SHARE_ITEM_TYPES }).notNull(),
    itemId: uuid().notNull(),
    clicks: integer().notNull().default(0),
    conversions: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (table) => [unique().on(table.sharerId, table.itemId, table.itemType)],
);
