import { z } from 'zod';
import type { Calls, Received } from './call';
import { Done, PageQuery, pageOf } from './fields';
import { KnownPerson } from './people';

export const Profile = KnownPerson.extend({
  followerCount: z.number(),
  followingCount: z.number(),
  business: z.object({ name: z.string(), category: z.string(), verified: z.boolean() }).nullable(),
});
export type Profile = Received<typeof Profile>;

export const profileCalls = {
  'GET /users/:id': { summary: 'Read a profile. It never holds a contact', access: 'member', reply: Profile },
  'PUT /users/:id/follow': { summary: 'Follow someone', access: 'member', reply: Profile },
  'DELETE /users/:id/follow': { summary: 'Stop following someone', access: 'member', reply: Done },
  'GET /users/:id/followers': {
    summary: 'List someone’s followers',
    access: 'member',
    query: PageQuery,
    reply: pageOf(KnownPerson),
  },
  'GET /users/:id/following': {
    summary: 'List whom someone follows',
    access: 'member',
    query: PageQuery,
    reply: pageOf(KnownPerson),
  },
  'GET /people/suggested': {
    summary: 'Suggest accounts to follow, from your network and your interests',
    access: 'member',
    reply: pageOf(KnownPerson),
  },
} satisfies Calls;
