import { z } from 'zod';
import { MAX_GROUP_DESCRIPTION_CHARACTERS, MAX_GROUP_NAME_CHARACTERS } from '../rules/groups';
import { MAX_QUERY_CHARACTERS } from '../rules/search';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { Done, line, optionalText, PageQuery, pageOf } from './fields';

export const Group = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  description: z.string(),
  isPrivate: z.boolean(),
  memberCount: z.number(),
  /** The caller's place in it. */
  membership: z.enum(['owner', 'member', 'requested', 'none']),
  /** People who wait for an answer, counted up to 100. Zero for all but the owner. */
  requestCount: z.number(),
  createdAt: z.date(),
});
export type Group = Received<typeof Group>;

export const GroupMember = z.object({
  id: z.string(),
  groupId: z.string(),
  userId: z.string(),
  role: z.enum(['owner', 'member']),
  user: Person,
  createdAt: z.date(),
});
export type GroupMember = Received<typeof GroupMember>;

export const GroupRequest = GroupMember.omit({ role: true });
export type GroupRequest = Received<typeof GroupRequest>;

export const groupCalls = {
  'GET /groups': {
    summary: 'List groups, newest first: all of them, those that match some words, or your own',
    access: 'member',
    query: PageQuery.extend({
      q: optionalText('The search', MAX_QUERY_CHARACTERS).optional(),
      mine: z.enum(['true', 'false'], { error: 'mine is true or false.' }).optional(),
    }),
    reply: pageOf(Group),
  },
  'POST /groups': {
    summary: 'Create a group, which you then own',
    access: 'member',
    body: z.object({
      name: line('The name', MAX_GROUP_NAME_CHARACTERS),
      description: optionalText('The description', MAX_GROUP_DESCRIPTION_CHARACTERS).default(''),
      isPrivate: z.boolean({ error: 'isPrivate is true or false.' }).default(false),
    }),
    reply: Group,
  },
  'GET /groups/:id': { summary: 'Read a group', access: 'member', reply: Group },
  'POST /groups/:id/join': {
    summary: 'Join a public group, or ask to join a private one',
    access: 'member',
    reply: Group,
  },
  'POST /groups/:id/leave': {
    summary: 'Leave a group or withdraw a request. An owner’s group passes on, or is removed if nobody is left',
    access: 'member',
    reply: Done,
  },
  'GET /groups/:id/members': {
    summary: 'List a group’s members, longest-standing first',
    access: 'member',
    query: PageQuery,
    reply: pageOf(GroupMember),
  },
  'DELETE /groups/:id/members/:userId': { summary: 'Remove a member from your group', access: 'member', reply: Done },
  'GET /groups/:id/requests': {
    summary: 'List who waits to join your group, oldest first',
    access: 'member',
    query: PageQuery,
    reply: pageOf(GroupRequest),
  },
  'POST /groups/:id/requests/:userId/approve': {
    summary: 'Let someone into your group',
    access: 'member',
    reply: Done,
  },
  'POST /groups/:id/requests/:userId/decline': {
    summary: 'Turn down a request to join',
    access: 'member',
    reply: Done,
  },
} satisfies Calls;
