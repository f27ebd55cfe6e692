import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { moment } from '../platform/database/columns';
import { searchColumn, searchIndex } from '../platform/database/text-search';

/** A removed group stays as a blank, private row with no members, which keeps its posts out of sight. */
export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey(),
    /** Null once the group is removed. */
    ownerId: uuid().references(() => users.id),
    name: text().notNull(),
    description: text().notNull(),
    isPrivate: boolean().notNull(),
    memberCount: integer().notNull().default(0),
    search: searchColumn({ title: ['name'], body: ['description'] }),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.ownerId), searchIndex(table.search)],
);

const personInGroup = {
  id: uuid().primaryKey(),
  groupId: uuid()
    .notNull()
    .references(() => groups.id),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: moment().notNull(),
};

/** Ids rise with time, so the lowest in a group is its longest-standing member. */
export const groupMembers = pgTable(
  'group_members',
  { ...personInGroup, role: text({ enum: ['owner', 'member'] }).notNull() },
  (table) => [
    unique('group_members_once').on(table.userId, table.groupId),
    index().on(table.groupId, table.id, table.userId),
  ],
);

/** People who wait for the owner of a private group. */
export const groupRequests = pgTable('group_requests', personInGroup, (table) => [
  unique('group_requests_once').on(table.userId, table.groupId),
  index().on(table.groupId, table.id),
]);
