import { z } from 'zod';
import {
  findContentProblem,
  MAX_COMMENT_CHARACTERS,
  MAX_POST_CHARACTERS,
  MAX_POST_TOPICS,
  MAX_VIEWS_PER_CALL,
  POST_KINDS,
  REACTIONS,
} from '../rules/posts';
import { type Feed, FEED_NAMES, findTopic } from '../rules/topics';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { Done, feed, id, optionalText, pageOf, PageQuery, text } from './fields';

export const Media = z.object({ url: z.string(), width: z.number(), height: z.number() });
export type Media = Received<typeof Media>;

/** What others did with a post, and what the caller did. */
export const Engagement = z.object({
  likeCount: z.number(),
  viewCount: z.number(),
  commentCount: z.number(),
  reactionCounts: z.partialRecord(z.enum(REACTIONS), z.number()),
  isLiked: z.boolean(),
  myReaction: z.enum(REACTIONS).nullable(),
});
export type Engagement = Received<typeof Engagement>;

export const Post = z.object({
  id: z.string(),
  /** Null for a starter post, which comes with the service. */
  authorId: z.string().nullable(),
  author: Person.nullable(),
  kind: z.enum(POST_KINDS),
  feed,
  text: z.string(),
  topics: z.array(z.string()),
  mediaUrls: z.array(z.string()),
  /** The same files, with their sizes. */
  media: z.array(Media),
  groupId: z.string().nullable(),
  group: z.object({ id: z.string(), name: z.string(), isPrivate: z.boolean() }).nullable(),
  status: z.enum(['draft', 'published', 'removed']),
  isStarter: z.boolean(),
  /** Delivered for a collaboration, and labelled as paid. */
  isPaid: z.boolean(),
  createdAt: z.date(),
  ...Engagement.shape,
});
export type Post = Received<typeof Post>;

export const Comment = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: Person,
  text: z.string(),
  createdAt: z.date(),
});
export type Comment = Received<typeof Comment>;

export const typedTopics = z.array(text('A topic', 60)).max(30).default([]);

/** A post's topics as its feed's list spells them. */
export function readTopics(
  post: { feed: Feed; topics: string[] },
  refuse: (field: string, message: string) => void,
): string[] {
  const topics = new Set<string>();
  for (const typed of post.topics) {
    const topic = findTopic(post.feed, typed);
    if (topic) topics.add(topic);
    else refuse('topics', `“${typed}” is not one of the ${FEED_NAMES[post.feed]} topics.`);
  }
  if (topics.size > MAX_POST_TOPICS) refuse('topics', `A post can have at most ${MAX_POST_TOPICS} topics.`);
  return [...topics];
}

const NewPost = z
  .object({
    kind: z.enum(['post', 'clip'], {
      error: 'The kind is post or clip. Asks and collaborations have calls of their own.',
    }),
    feed,
    text: optionalText('The text', MAX_POST_CHARACTERS).default(''),
    topics: typedTopics,
    mediaUrls: z.array(text('A media address', 300)).max(30).default([]),
    groupId: id.nullish(),
  })
  .transform((post, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const problem = findContentProblem(post.kind, post.text, post.mediaUrls.length);
    if (problem) refuse(problem.field, problem.message);
    return { ...post, topics: readTopics(post, refuse) };
  });

export const postCalls = {
  'POST /uploads': {
    summary: 'Upload an image or a clip, as multipart/form-data in the field “file”',
    access: 'member',
    alsoFor: 'onboarding',
    reply: Media.extend({ kind: z.enum(['image', 'clip']) }),
  },
  'POST /posts': { summary: 'Publish a post or a clip', access: 'member', body: NewPost, reply: Post },
  'DELETE /posts/:id': { summary: 'Delete a post or a clip of yours', access: 'member', reply: Done },
  'PUT /posts/:id/like': { summary: 'Like a post', access: 'member', reply: Engagement },
  'DELETE /posts/:id/like': { summary: 'Take your like back', access: 'member', reply: Engagement },
  'PUT /posts/:id/reaction': {
    summary: 'React to a post, in place of your earlier reaction',
    access: 'member',
    body: z.object({ reaction: z.enum(REACTIONS) }),
    reply: Engagement,
  },
  'DELETE /posts/:id/reaction': { summary: 'Take your reaction back', access: 'member', reply: Engagement },
  'POST /views': {
    summary: 'Say which posts you saw. Each counts once, and your own never',
    access: 'member',
    body: z.object({ postIds: z.array(id).max(MAX_VIEWS_PER_CALL) }),
    reply: Done,
  },
  'GET /posts/:id/comments': {
    summary: 'List the comments on a post, newest first',
    access: 'member',
    query: PageQuery,
    reply: pageOf(Comment),
  },
  'POST /posts/:id/comments': {
    summary: 'Comment on a post',
    access: 'member',
    body: z.object({ text: text('The comment', MAX_COMMENT_CHARACTERS) }),
    reply: Comment,
  },
  'DELETE /comments/:id': { summary: 'Delete a comment of yours', access: 'member', reply: Done },
} satisfies Calls;
