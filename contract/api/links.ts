import { z } from 'zod';
import { SHARE_ITEM_TYPES } from '../rules/links';
import type { Calls, Received } from './call';
import { id } from './fields';

const itemType = z.enum(SHARE_ITEM_TYPES, { error: `The item type is one of: ${SHARE_ITEM_TYPES.join(', ')}.` });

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
  /** Where the link leads in the app. A coupon leads to its listing or, when it has none, to the shop. Null once the item is gone. */
  opens: z
    .object({
      type: z.enum(['post', 'ask', 'collab', 'listing', 'shop']),
      id: z.string(),
      couponCode: z.string().optional(),
    })
    .nullable(),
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
    summary: 'Read a link, with its clicks and conversions',
    access: 'member',
    reply: ShareLink,
  },
} satisfies Calls;
