import { z } from 'zod';
import { contact, CodeSent, Me, Person, User } from './accounts';
import type { Calls, Received } from './call';
import { code, Done, PageQuery, pageOf } from './fields';

/** How the caller knows someone. */
const Connection = z.object({ isFollowed: z.boolean(), followsYou: z.boolean(), mutualCount: z.number() });

/** A row in a list of people. */
export const KnownPerson = z.object({ ...User.shape, ...Connection.shape });
export type KnownPerson = Received<typeof KnownPerson>;

export const peopleCalls = {
  'GET /me/blocks': {
    summary: 'List the people whom you have blocked',
    access: 'member',
    query: PageQuery,
    reply: pageOf(Person),
  },
  'PUT /users/:id/block': {
    summary: 'Hide you and this person from each other, and end the follows between you',
    access: 'member',
    reply: Done,
  },
  'DELETE /users/:id/block': { summary: 'Lift your block', access: 'member', reply: Done },
  'POST /me/contact/codes': {
    summary: 'Start a change of sign-in contact: send a code to the present one and a code to the new one',
    access: 'member',
    body: z.object({ contact }),
    reply: CodeSent,
  },
  'PUT /me/contact': {
    summary: 'Change your sign-in contact. Every other token is revoked',
    access: 'member',
    body: z.object({ contact, code, newCode: code }),
    reply: Me,
  },
} satisfies Calls;
