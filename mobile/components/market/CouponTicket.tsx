import type { Coupon } from '@vouch/contract/api/listings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TONES } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useShare } from '@/hooks/useShare';
import { serverNow } from '@/lib/clock';
import { formatDate } from '@/lib/dates';

export function hasExpired({ expiresAt }: Coupon): boolean {
  return new Date(expiresAt) <= serverNow();
}

interface CouponTicketProps {
  coupon: Coupon;
  detail?: string;
  /** Icon buttons, on the right. */
  children?: ReactNode;
}

export function CouponTicket({ coupon, detail, children }: CouponTicketProps): ReactElement {
  const isExpired = hasExpired(coupon);
  const { surface, color } = TONES[isExpired ? 'neutral' : 'coupon'];
  const life = `${isExpired ? 'Expired on' : 'Until'} ${formatDate(coupon.expiresAt)}`;
  return (
    <View className={`min-h-[56px] flex-row items-center rounded-control py-1.5 pl-3 pr-1 ${surface}`}>
      <Icon name="pricetag-outline" color={color} />
      <View className="flex-1 pl-2.5">
        <Text selectable weight="bold" color={color}>
          {coupon.code} · {coupon.percentOff}% off
        </Text>
        <Text variant="meta" color={color}>
          {detail ? `${life}, ${detail}` : life}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ShareCouponButton({ coupon }: { coupon: Coupon }): ReactElement {
  const share = useShare();
  return (
    <IconButton
      icon="share-social-outline"
      size={20}
      color="coupon"
      label={`Share the coupon ${coupon.code}`}
      onPress={() => share('coupon', coupon.id)}
    />
  );
}
