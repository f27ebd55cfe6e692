import type { Media } from '@vouch/contract/api/posts';
import { POST_KINDS, type Reaction, REACTIONS } from '@vouch/contract/rules/posts';
import { FEEDS } from '@vouch/contract/rules/topics';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { groups } from '../groups/tables';
import { moment } from '../platform/database/columns';
import { searchColumn, searchIndex } from '../platform/database/text-search';

/** A removed post stays as an empty row, for the comments, Ask or collaboration that point at it. */
export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    /** Null for a starter post. */
    authorId: uuid().references(() => users.id),
    kind: text({ enum: POST_KINDS }).notNull(),
    feed: text({ enum: FEEDS }).notNull(),
    text: text().notNull(),
    topics: text().array().notNull().default([]),
    media: jsonb().$type<Media[]>().notNull().default([]),
    groupId: uuid().references(() => groups.id),
    /** Drafts stay on the author's device. */
    status: text({ enum: ['published', 'removed'] })
      .notNull()
      .default('published'),
    isPaid: boolean().notNull().default(false),
    likeCount: integer().notNull().default(0),
    viewCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    reactionCounts: jsonb().$type<Partial<Record<Reaction, number>>>().notNull().default({}),
    search: searchColumn({ body: ['text'] }),
    createdAt: moment().notNull(),
  },
  (table) => [
    // The group is in it so that a feed can pick its posts from the index alone.
    index('posts_by_author_and_feed')
      .on(table.authorId, table.feed, table.id, table.groupId)
      .where(sql`${table.status} = 'published'`),
    index().on(table.authorId, table.kind, table.id),
    index()
      .on(table.groupId, table.id)
      .where(sql`${table.groupId} is not null`),
    searchIndex(table.search),
  ],
);

/** The published posts of each topic, in order, which an index on the array could not give. */
export const postTopics = pgTable(
  'post_topics',
  {
    feed: text({ enum: FEEDS }).notNull(),
    topic: text().notNull(),
    postId: uuid()
      .notNull()
      .references(() => posts.id),
  },
  (table) => [primaryKey({ columns: [table.feed, table.topic, table.postId] }), index().on(table.postId)],
);

const byUserOnPost = {
  postId: uuid()
    .notNull()
    .references(() => posts.id),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  /** The post's, so that a creator's week is read without going through their posts. Null once they are erased. */
  authorId: uuid(),
  createdAt: moment().notNull(),
};

export const postLikes = pgTable('post_likes', byUserOnPost, (table) => [
  primaryKey({ columns: [table.postId, table.userId] }),
  index().on(table.userId, table.postId),
  index().on(table.createdAt),
  index().on(table.authorId, table.createdAt),
]);

/** One for each person and post. Changing it keeps its time, so that it earns once. */
export const postReactions = pgTable(
  'post_reactions',
  { ...byUserOnPost, reaction: text({ enum: REACTIONS }).notNull() },
  (table) => [
    primaryKey({ columns: [table.postId, table.userId] }),
    index().on(table.userId, table.postId),
    index().on(table.createdAt),
    index().on(table.authorId, table.createdAt),
  ],
);

/** Each person's first sight of a post. The author's own is never recorded. */
export const postViews = pgTable('post_views', byUserOnPost, (table) => [
  primaryKey({ columns: [table.postId, table.userId] }),
  index().on(table.userId, table.postId),
  index().on(table.createdAt),
  index().on(table.authorId, table.createdAt),
]);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    postId: uuid()
      .notNull()
      .references(() => posts.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    /** Whether the post's count holds it, which it does not while its author waits for erasure. */
    isCounted: boolean().notNull().default(true),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.postId, table.id), index().on(table.authorId, table.id)],
);
