import type { ShareItemType } from '@vouch/contract/rules/links';
import type { DescribeItem } from './item';
import { describeCoupon, describeListing } from './market';
import { describePost } from './posts';

export const DESCRIBE_ITEM: Record<ShareItemType, DescribeItem> = {
  post: describePost(),
  ask: describePost('ask'),
  collab: describePost('collab'),
  listing: describeListing,
  coupon: describeCoupon,
};
