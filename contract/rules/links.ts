export const SHARE_ITEM_TYPES = ['post', 'ask', 'collab', 'listing', 'coupon'] as const;
export type ShareItemType = (typeof SHARE_ITEM_TYPES)[number];
