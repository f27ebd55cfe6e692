import { z } from 'zod';
import { SHARE_ITEM_TYPES } from '../rules/links';
import type { Calls, Received } from './call';
import { id } from './fields';

const itemType = z.enum(SHARE_ITEM_TYPES, { error: `The item type is one of: ${SHARE_ITEM_TYPES.join(', ')}.` });

/** A coupon leads to its listing or, when it has none, to the shop. */
export const Destination = z.object({
  type: z.enum(['post', 'ask', 'collab', 'listing', 'shop']),
  id: z.string(),
  couponCode: z.string().optional(),
});
export type Destination = Received<typeof Destination>;

export const ShareLink = z.object({
  id: z.string(),
  itemType,
  itemId: z.string(),
  sharerId: z.string(),
  clicks: z.number(),
  conversions: z.number(),
  url: z.string(),
  /** One line about the item, to send with the address. */
  title: z.string(),
  /** Null once the item is gone. */
  opens: Destination.nullable(),
});
export type ShareLink = Received<typeof ShareLink>;

export const linkCalls = {
  'POST /share-links': {
    summary: 'Get your tracked link to an item. Sharing it again gives the same link',
    access: 'member',
    body: z.object({ itemType, itemId: id }),
    reply: ShareLink,
  },
  'GET /share-links/:id': {
    summary: 'Read your link, with its clicks and conversions',
    access: 'member',
    reply: ShareLink,
  },
  'GET /share-links/:id/destination': {
    summary: 'Find where anyone’s link leads in the app',
    access: 'member',
    reply: Destination,
  },
} satisfies Calls;
