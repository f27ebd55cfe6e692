import type { Coupon } from '@vouch/contract/api/listings';
import { parseCouponCode } from '@vouch/contract/rules/market';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Problem } from '@/components/Notice';
import { useForm } from '@/hooks/useForm';
import { useAction } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { CouponTicket } from './CouponTicket';

interface CouponBoxProps {
  listingId: string;
  coupon: Coupon | null;
  /** From the link that the buyer opened. */
  suggestedCode?: string;
  onChange: (coupon: Coupon | null) => void;
}

export function CouponBox({ listingId, coupon, suggestedCode, onChange }: CouponBoxProps): ReactElement {
  const check = useAction(
    (couponCode: string) => call('GET /listings/:id/coupon', { params: { id: listingId }, query: { couponCode } }),
    {
      inline: true,
      refresh: false,
      onSuccess: (found) => onChange(found),
    },
  );
  const form = useForm({ couponCode: parseCouponCode }, { initial: { couponCode: suggestedCode }, write: check });
  const apply = form.submit(({ couponCode }) => check.run(couponCode));

  if (coupon) {
    return (
      <CouponTicket coupon={coupon}>
        <IconButton icon="close" size={20} color="coupon" label="Remove the coupon" onPress={() => onChange(null)} />
      </CouponTicket>
    );
  }
  return (
    <>
      <View className="flex-row items-start gap-2">
        <Field
          label="Coupon code"
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
          onSubmitEditing={apply}
          {...form.field('couponCode')}
        />
        <Button variant="grey" label="Apply" className="mt-2.5" isBusy={check.isBusy} onPress={apply} />
      </View>
      <Problem error={form.error} onRetry={check.retry} />
    </>
  );
}
