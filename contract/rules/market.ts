import type { Parsed } from './parsed';
import { formatCount } from './text';
import { DAY_SECONDS, MINUTE_SECONDS } from './time';

export const LISTING_TYPES = ['product', 'service'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const REVIEW_TARGETS = ['user', 'listing', 'business'] as const;
export type ReviewTarget = (typeof REVIEW_TARGETS)[number];

export const MAX_TITLE_CHARACTERS = 120;
export const MAX_DESCRIPTION_CHARACTERS = 2000;
export const MAX_LISTING_IMAGES = 4;
export const MAX_STOCK = 1_000_000;
export const MAX_LISTINGS = 200;
/** For cashback and for commission, each. Together they can never pass the proceeds. */
export const MAX_SHARE_PERCENT = 50;
export const MATCHING_LISTINGS = 3;
export const MAX_OFFERS_ON_ASK = 100;

export const MAX_COUPONS = 50;
export const DEFAULT_COUPON_DAYS = 30;
export const MAX_COUPON_DAYS = 365;

export const MAX_REVIEW_CHARACTERS = 1000;
export const MAX_RATING = 5;
/** A count and an average cover this many of the latest reviews, which bounds the work of a page of listings. */
export const COUNTED_REVIEWS = 500;

export const MAX_DELIVERY_CHARACTERS = 500;
/** Each unpaid order holds a unit of stock, so one buyer cannot keep many. */
export const MAX_UNPAID_ORDERS = 5;
export const PAY_WITHIN_SECONDS = 30 * MINUTE_SECONDS;
export const SEND_WITHIN_SECONDS = 14 * DAY_SECONDS;
export const CONFIRM_WITHIN_SECONDS = 7 * DAY_SECONDS;

export function parseCouponCode(typed: string): Parsed<string> {
  const value = typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .toUpperCase();
  if (value === '') return { problem: 'Enter a coupon code.' };
  return /^[A-Z0-9_-]{3,24}$/.test(value)
    ? { value }
    : { problem: 'A coupon code has 3 to 24 letters, digits or dashes.' };
}

function readWhole(text: string, least: number, most: number, problem: string): Parsed<number> {
  const value = Number(text.replace(/[, ]/g, ''));
  return /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(text) && value >= least && value <= most ? { value } : { problem };
}

/** Reads "15", "15%" or "15 %". */
export function parsePercent(typed: string, least: number, most: number): Parsed<number> {
  const digits = typed.normalize('NFKC').trim().replace(/\s*%$/, '');
  return readWhole(digits, least, most, `Enter a whole percentage from ${least} to ${most}.`);
}

/** Left empty, a listing has no limit. */
export function parseStock(typed: string): Parsed<number | null> {
  const digits = typed.normalize('NFKC').trim();
  const problem = `Enter a whole number up to ${formatCount(MAX_STOCK)}, or leave it empty for no limit.`;
  return digits === '' ? { value: null } : readWhole(digits, 0, MAX_STOCK, problem);
}
