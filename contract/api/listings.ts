import { z } from 'zod';
import {
  DEFAULT_COUPON_DAYS,
  LISTING_TYPES,
  MAX_COUPON_DAYS,
  MAX_DESCRIPTION_CHARACTERS,
  MAX_LISTING_IMAGES,
  MAX_SHARE_PERCENT,
  MAX_STOCK,
  MAX_TITLE_CHARACTERS,
  parseCouponCode,
} from '../rules/market';
import { MAX_QUERY_CHARACTERS } from '../rules/search';
import { formatCount } from '../rules/text';
import { Person } from './accounts';
import type { Calls, Received } from './call';
import { amount, Done, id, line, moment, optionalText, pageOf, PageQuery, text, typed } from './fields';
import { ReviewSummary } from './reviews';

export const Coupon = z.object({
  id: z.string(),
  sellerId: z.string(),
  /** Null covers all of the seller's listings. */
  listingId: z.string().nullable(),
  code: z.string(),
  percentOff: z.number(),
  expiresAt: z.date(),
});
export type Coupon = Received<typeof Coupon>;

export const OwnCoupon = Coupon.extend({ listingTitle: z.string().nullable() });
export type OwnCoupon = Received<typeof OwnCoupon>;

export const Listing = z.object({
  id: z.string(),
  sellerId: z.string(),
  seller: Person,
  type: z.enum(LISTING_TYPES),
  title: z.string(),
  description: z.string(),
  imageUrls: z.array(z.string()),
  priceCents: z.number(),
  currency: z.string(),
  /** Always true where no card gateway is set up. */
  acceptsCoins: z.boolean(),
  /** Units left, or null for no limit. */
  stock: z.number().nullable(),
  status: z.enum(['active', 'paused', 'deleted']),
  cashbackPercent: z.number(),
  commissionPercent: z.number(),
  /** The live coupon that takes the most off. */
  coupon: Coupon.nullable(),
  ...ReviewSummary.shape,
  createdAt: z.date(),
});
export type Listing = Received<typeof Listing>;

function wholeNumber(label: string, least: number, most: number): z.ZodNumber {
  const error = `${label} must be a whole number from ${least} to ${formatCount(most)}.`;
  return z.number({ error }).int({ error }).min(least, { error }).max(most, { error });
}

export const couponCode = typed('The coupon code', parseCouponCode);
const listingType = z.enum(LISTING_TYPES, { error: 'The type is product or service.' });

const NewListing = z.object({
  type: listingType,
  title: line('The title', MAX_TITLE_CHARACTERS),
  priceCents: amount('The price in cents'),
  acceptsCoins: z.boolean({ error: 'Say whether the listing accepts coins, with true or false.' }),
  stock: wholeNumber('The stock', 0, MAX_STOCK).nullish(),
  description: optionalText('The description', MAX_DESCRIPTION_CHARACTERS).optional(),
  imageUrls: z
    .array(text('A picture’s address', 300))
    .max(MAX_LISTING_IMAGES, `A listing has at most ${MAX_LISTING_IMAGES} pictures.`)
    .optional(),
  cashbackPercent: wholeNumber('The cashback percentage', 0, MAX_SHARE_PERCENT).optional(),
  commissionPercent: wholeNumber('The commission percentage', 0, MAX_SHARE_PERCENT).optional(),
});

export const listingCalls = {
  'GET /listings': {
    summary: 'List what is on sale, newest first',
    access: 'member',
    query: PageQuery.extend({
      type: listingType.optional(),
      sellerId: id.optional(),
      q: optionalText('The search', MAX_QUERY_CHARACTERS).optional(),
    }),
    reply: pageOf(Listing),
  },
  'GET /me/listings': {
    summary: 'List your own listings, paused ones too',
    access: 'member',
    query: PageQuery,
    reply: pageOf(Listing),
  },
  'GET /listings/:id': { summary: 'Read a listing', access: 'member', reply: Listing },
  'POST /listings': { summary: 'Put a product or service on sale', access: 'member', body: NewListing, reply: Listing },
  'PATCH /listings/:id': {
    summary: 'Change, pause or resume your listing. Orders already made keep their terms',
    access: 'member',
    body: NewListing.extend({
      status: z.enum(['active', 'paused'], { error: 'The status is active or paused.' }),
    }).partial(),
    reply: Listing,
  },
  'DELETE /listings/:id': {
    summary: 'Delete your listing and its coupons. Its orders go on',
    access: 'member',
    reply: Done,
  },

  'GET /listings/:id/coupon': {
    summary: 'Check a coupon code for a listing',
    access: 'member',
    query: z.object({ couponCode }),
    reply: Coupon,
  },
  'GET /coupons': { summary: 'List your coupons', access: 'member', query: PageQuery, reply: pageOf(OwnCoupon) },
  'POST /coupons': {
    summary: 'Make a coupon for one of your listings, or for all of them',
    access: 'member',
    body: z.object({
      code: couponCode,
      percentOff: wholeNumber('The percentage off', 1, 100),
      listingId: id.nullish(),
      /** `expiresAt` wins over `days`. */
      days: wholeNumber('The number of days', 1, MAX_COUPON_DAYS).default(DEFAULT_COUPON_DAYS),
      expiresAt: moment('The expiry').optional(),
    }),
    reply: Coupon,
  },
  'DELETE /coupons/:id': { summary: 'Delete your coupon', access: 'member', reply: Done },

  'GET /asks/:id/matches': {
    summary: 'List the listings that best match your Ask',
    access: 'member',
    reply: pageOf(Listing),
  },
  'GET /asks/:id/offers': {
    summary: 'List the listings that an Ask’s live referrals carry: all for its owner, their own for a referrer',
    access: 'member',
    reply: pageOf(z.object({ referralId: z.string(), listing: Listing })),
  },
  'PUT /referrals/:id/listing': {
    summary: 'Attach a listing to your referral, or take it off with null',
    access: 'member',
    body: z.object({ listingId: id.nullable() }),
    reply: Done,
  },
} satisfies Calls;
