import { z } from 'zod';
import { SUBJECT_TYPES } from '../rules/activity';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { Done, id, pageOf, PageQuery, text } from './fields';

export const ActivityItem = z.object({
  id: z.string(),
  text: z.string(),
  actor: Person.nullable(),
  subjectType: z.enum(SUBJECT_TYPES),
  subjectId: z.string(),
  isRead: z.boolean(),
  createdAt: z.date(),
});
export type ActivityItem = Received<typeof ActivityItem>;

export const InboxItem = ActivityItem.extend({
  /** The start of the Ask that it is about, while the caller can see that. */
  quote: z.string().nullable(),
});
export type InboxItem = Received<typeof InboxItem>;

/** Counting stops at 100. */
const Unread = z.object({ unreadCount: z.number() });

export const activityCalls = {
  'GET /me/activity': {
    summary: 'List your Activity, newest first',
    access: 'member',
    query: PageQuery,
    reply: pageOf(InboxItem).extend(Unread.shape),
  },
  'GET /me/activity/unread': { summary: 'Count your unread Activity, up to 100', access: 'member', reply: Unread },
  'POST /me/activity/read': {
    summary: 'Mark your Activity as read: up to one item, or all of it',
    access: 'member',
    alsoFor: 'frozen',
    body: z.object({ upToId: id.optional() }),
    reply: Unread,
  },
  'PUT /me/push-token': {
    summary: 'Store this device’s push registration token, which lasts as long as the sign-in',
    access: 'member',
    alsoFor: 'frozen',
    body: z.object({ token: text('The registration token', 1000) }),
    reply: Done,
  },
  'GET /me/push-messages': {
    summary: 'Take the Activity after a cursor, oldest first. With no cursor, get the place to start from',
    access: 'member',
    query: PageQuery,
    reply: z.object({ items: z.array(ActivityItem), cursor: z.string() }),
  },
} satisfies Calls;
