import { z } from 'zod';
import { AskSummary } from './ask-summary';
import type { Calls, Received } from './call';
import { CollabSummary } from './collabs';
import { feed, pageOf, PageQuery } from './fields';
import { Post } from './posts';

/** A post with what its strip shows. */
export const FeedPost = Post.extend({ ask: AskSummary.nullable(), collab: CollabSummary.nullable() });
export type FeedPost = Received<typeof FeedPost>;

export const feedCalls = {
  'GET /feed': {
    summary: 'List one feed, newest first: the people you follow, your own posts and your interests',
    access: 'member',
    query: PageQuery.extend({ feed: feed.default('social') }),
    reply: pageOf(FeedPost),
  },
  'GET /posts/:id': { summary: 'Read a post', access: 'member', reply: FeedPost },
  'GET /groups/:id/posts': {
    summary: 'List a group’s posts, newest first',
    access: 'member',
    query: PageQuery,
    reply: pageOf(FeedPost),
  },
  'GET /users/:id/posts': {
    summary: 'List a person’s posts, Asks and collaborations, or with kind=clip their clips',
    access: 'member',
    query: PageQuery.extend({ kind: z.enum(['post', 'clip']).default('post') }),
    reply: pageOf(FeedPost),
  },
} satisfies Calls;
