import { z } from 'zod';
import { MAX_RATING, MAX_REVIEW_CHARACTERS, REVIEW_TARGETS } from '../rules/market';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { Done, id, optionalText, pageOf } from './fields';

export const ReviewSummary = z.object({
  /** Stops at 500, and the average is of those latest ones. */
  reviewCount: z.number(),
  averageRating: z.number().nullable(),
  /** Reviews by people within two follow hops of the caller. */
  networkReviewCount: z.number(),
});
export type ReviewSummary = Received<typeof ReviewSummary>;

export const Review = z.object({
  id: z.string(),
  authorId: z.string(),
  author: Person,
  targetType: z.enum(REVIEW_TARGETS),
  targetId: z.string(),
  rating: z.number(),
  text: z.string(),
  /** 1 when the caller follows the author, 2 when someone whom they follow does. */
  hops: z.number().nullable(),
  /** The author completed an order for the listing. */
  hasBought: z.boolean(),
  createdAt: z.date(),
});
export type Review = Received<typeof Review>;

const target = {
  targetType: z.enum(REVIEW_TARGETS, { error: 'A review is of a user, a listing or a business.' }),
  targetId: id,
};
const ratingError = { error: `The rating is a whole number from 1 to ${MAX_RATING}.` };

export const reviewCalls = {
  'GET /reviews': {
    summary: 'List the reviews of a listing, user or business, those from your network first',
    access: 'member',
    query: z.object({
      ...target,
      cursor: z
        .string()
        .regex(/^([1-3]\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/, 'That cursor is not one that this list gave.')
        .optional(),
    }),
    reply: pageOf(Review).extend({ ...ReviewSummary.shape, canReview: z.boolean() }),
  },
  'POST /reviews': {
    summary: 'Review a listing, user or business, once',
    access: 'member',
    body: z.object({
      ...target,
      rating: z.number(ratingError).int(ratingError).min(1, ratingError).max(MAX_RATING, ratingError),
      text: optionalText('The review', MAX_REVIEW_CHARACTERS).default(''),
    }),
    reply: Review,
  },
  'DELETE /reviews/:id': { summary: 'Delete your review', access: 'member', reply: Done },
} satisfies Calls;
