import type { Coupon, Listing } from '@vouch/contract/api/listings';
import { priceOrder } from '@vouch/contract/rules/order-price';
import { describeNetworkReviews } from '@vouch/contract/rules/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';

/** With the listing's coupon, which checkout applies by itself. */
export function bestPriceCents({ priceCents, coupon }: Listing): number {
  return priceOrder(priceCents, coupon?.percentOff ?? 0, 0).amountCents;
}

export function ListingPrice({
  listing,
  variant = 'heading',
}: {
  listing: Listing;
  variant?: 'heading' | 'title';
}): ReactElement {
  const money = useMoney();
  const fullPrice = money.worth(listing.priceCents);
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant={variant} weight="bold" className="max-w-full">
        {money.worth(bestPriceCents(listing))}
      </Text>
      {listing.coupon && (
        <Text variant="small" accessibilityLabel={`${fullPrice} without the coupon`} className="line-through">
          {fullPrice}
        </Text>
      )}
    </View>
  );
}

export function CouponBadge({ coupon }: { coupon: Coupon }): ReactElement {
  return <Badge tone="coupon" icon="pricetag-outline" label={`${coupon.percentOff}% off`} />;
}

/** `withoutCoupon` is for where the coupon has a place of its own. */
export function ListingBadges({
  listing: { status, stock, coupon, networkReviewCount },
  withoutCoupon,
}: {
  listing: Listing;
  withoutCoupon?: boolean;
}): ReactElement | null {
  const badges = [
    status === 'paused' && <Badge key="paused" label="Paused" />,
    stock === 0 && <Badge key="stock" tone="black" label="Sold out" />,
    coupon && !withoutCoupon && <CouponBadge key="coupon" coupon={coupon} />,
    networkReviewCount > 0 && <Badge key="network" tone="mint" label={describeNetworkReviews(networkReviewCount)} />,
  ].filter(Boolean);
  return badges.length > 0 ? <View className="flex-row flex-wrap gap-1">{badges}</View> : null;
}
