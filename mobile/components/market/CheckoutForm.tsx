import type { Listing } from '@vouch/contract/api/listings';
import { CONFIRM_WITHIN_SECONDS } from '@vouch/contract/rules/market';
import { DAY_SECONDS } from '@vouch/contract/rules/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Attribution } from '@/app/market/routes';
import { MoneyButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Notice, Problem } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { CouponBox } from './CouponBox';
import { ItemHeading } from './ItemHeading';
import { PaymentChoice } from './PaymentChoice';
import { PriceDetails } from './PriceDetails';
import { useCheckout } from './useCheckout';

const DELIVERY_HINTS = {
  product: 'Your name and address. Only the seller sees them.',
  service: 'Where, when and how to reach you. Only the seller sees this.',
};

interface CheckoutFormProps {
  listing: Listing;
  availableCoins: number;
  attribution: Attribution;
}

export function CheckoutForm({ listing, availableCoins, attribution }: CheckoutFormProps): ReactElement {
  const money = useMoney();
  const checkout = useCheckout(listing, availableCoins, attribution);
  const { form, write, price, cashbackCoins } = checkout;
  const isSoldOut = listing.stock === 0;
  const footer = (
    <>
      <Problem error={form.error} onRetry={write.retry} />
      <MoneyButton
        label={isSoldOut ? 'Sold out' : `Pay ${money.worth(price.amountCents)}`}
        disabled={isSoldOut || checkout.shortCoins > 0}
        isBusy={write.isBusy}
        onPress={checkout.placeOrder}
      />
    </>
  );

  return (
    <Screen title="Checkout" hasUnsaved={form.isUnsaved} footer={footer}>
      <View className="gap-2">
        <Card>
          <ItemHeading
            title={listing.title}
            detail={listing.seller.displayName}
            imageUrl={listing.imageUrls[0]}
            type={listing.type}
          />
          <CouponBox
            listingId={listing.id}
            coupon={checkout.coupon}
            suggestedCode={attribution.couponCode}
            onChange={checkout.setCoupon}
          />
        </Card>
        <Card>
          <Field
            multiline
            label="Delivery details"
            hint={DELIVERY_HINTS[listing.type]}
            {...form.field('deliveryDetails')}
          />
        </Card>
        <PaymentChoice checkout={checkout} availableCoins={availableCoins} />
        <Card>
          <PriceDetails price={price} />
          {cashbackCoins > 0 && (
            <Notice
              tone="coin"
              icon="gift-outline"
              text={`You get ${money.withWorth(cashbackCoins)} of cashback when the order is complete.`}
            />
          )}
          <Text variant="meta">
            Your payment is held in escrow. The seller gets it when you confirm the order, or{' '}
            {CONFIRM_WITHIN_SECONDS / DAY_SECONDS} days after it is sent. A refund comes as coins.
          </Text>
        </Card>
      </View>
    </Screen>
  );
}
