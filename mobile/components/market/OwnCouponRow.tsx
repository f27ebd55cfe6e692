import type { OwnCoupon } from '@vouch/contract/api/listings';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { CouponTicket, hasExpired, ShareCouponButton } from './CouponTicket';

export function OwnCouponRow({ coupon }: { coupon: OwnCoupon }): ReactElement {
  const remove = useWrite('DELETE /coupons/:id');

  async function askToDelete(): Promise<void> {
    const question = {
      title: `Delete ${coupon.code}?`,
      message: 'Orders already made keep their discount.',
      confirmLabel: 'Delete coupon',
      isDestructive: true,
    };
    if (await confirm(question)) await remove.run({ params: { id: coupon.id } });
  }

  return (
    <CouponTicket coupon={coupon} detail={`for ${coupon.listingTitle ?? 'all your listings'}`}>
      {!hasExpired(coupon) && <ShareCouponButton coupon={coupon} />}
      <IconButton
        icon="trash-outline"
        size={20}
        color="muted"
        label={`Delete the coupon ${coupon.code}`}
        onPress={askToDelete}
      />
    </CouponTicket>
  );
}
