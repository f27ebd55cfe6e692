import { z } from 'zod';
import { POST_KINDS } from '../rules/posts';
import { MAX_QUERY_CHARACTERS, SEARCH_TYPES } from '../rules/search';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { optionalText, pageOf } from './fields';
import { KnownPerson } from './people';

export const SearchResult = z.object({
  type: z.enum(SEARCH_TYPES),
  id: z.string(),
  title: z.string(),
  /** The account itself, or the author or the seller. Null for a starter post. */
  owner: Person.nullable(),
  /** 1 when the caller follows the owner, 2 when someone whom they follow does. */
  ownerHops: z.number().nullable(),
  /** A person's bio, or a business's category. */
  about: z.string().optional(),
  imageUrl: z.string().optional(),
  priceCents: z.number().optional(),
  postKind: z.enum(POST_KINDS).optional(),
  networkReviewCount: z.number(),
  networkLikeCount: z.number(),
  /** The nearest of the network's reviews. */
  networkReview: z.object({ author: Person, rating: z.number(), text: z.string() }).nullable(),
});
export type SearchResult = Received<typeof SearchResult>;

const q = optionalText('The search', MAX_QUERY_CHARACTERS).default('');

export const searchCalls = {
  'GET /search': {
    summary: 'Search one type, or all five, ranked by the text and by your network within two follows',
    access: 'member',
    query: z.object({
      q,
      type: z
        .enum([...SEARCH_TYPES, ''], { error: `The type is one of ${SEARCH_TYPES.join(', ')}.` })
        .transform((type) => type || undefined)
        .optional(),
      cursor: z
        .string()
        .regex(/^(\d{1,8}\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/, 'That cursor is not one that this list gave.')
        .optional(),
    }),
    reply: pageOf(SearchResult),
  },
  'GET /people': {
    summary: 'Pick a person: the best matches for a name or handle or, with no words, people whom you follow',
    access: 'member',
    query: z.object({ q }),
    reply: pageOf(KnownPerson),
  },
} satisfies Calls;
