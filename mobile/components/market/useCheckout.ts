import type { Coupon, Listing } from '@vouch/contract/api/listings';
import { parseCoins } from '@vouch/contract/rules/coins';
import { MAX_DELIVERY_CHARACTERS } from '@vouch/contract/rules/market';
import { type OrderPrice, priceOrder, shareOf } from '@vouch/contract/rules/order-price';
import { useState } from 'react';
import type { Attribution } from '@/app/market/routes';
import { replaceScreen } from '@/app/navigation/navigate';
import type { Choice } from '@/components/Chip';
import { useConfirmedWrite } from '@/components/wallet/useConfirmedWrite';
import { useConfig } from '@/hooks/useConfig';
import { type Form, useForm } from '@/hooks/useForm';
import type { WriteState } from '@/hooks/useWrite';
import { requiredText, type Rule } from '@/lib/field-rules';
import { useCardPayment } from './useCardPayment';

type Method = 'coins' | 'card' | 'both';

const METHODS: Choice<Method>[] = [
  { value: 'coins', label: 'Coins' },
  { value: 'card', label: 'Card' },
  { value: 'both', label: 'Both' },
];

export interface Checkout {
  coupon: Coupon | null;
  setCoupon: (coupon: Coupon | null) => void;
  methods: Choice<Method>[];
  method: Method;
  setMethod: (method: Method) => void;
  form: Form<{ deliveryDetails: Rule<string>; coinsUsed: Rule<number> }>;
  price: OrderPrice;
  shortCoins: number;
  cashbackCoins: number;
  write: WriteState;
  placeOrder: () => void;
}

export function useCheckout(
  listing: Listing,
  availableCoins: number,
  { referralId, shareLinkId }: Attribution,
): Checkout {
  const takesCards = useConfig().offers.card;
  // The listing's own coupon is the best that there is, so it applies until the buyer says otherwise.
  const [chosenCoupon, setCoupon] = useState<Coupon | null>();
  const coupon = chosenCoupon === undefined ? listing.coupon : chosenCoupon;
  const percentOff = coupon?.percentOff ?? 0;
  const { amountCents } = priceOrder(listing.priceCents, percentOff, 0);

  const methods = METHODS.filter(
    ({ value }) => (value === 'coins' || takesCards) && (value === 'card' || listing.acceptsCoins),
  );
  // Suggested once. If they followed the balance, paying again after a lost reply would be a different request.
  const [startingCoins] = useState(availableCoins < amountCents ? String(availableCoins) : '');
  const [chosenMethod, setMethod] = useState<Method>(availableCoins >= amountCents ? 'coins' : 'card');
  const method = (methods.find(({ value }) => value === chosenMethod) ?? methods[0])?.value ?? 'coins';

  const payByCard = useCardPayment();
  const write = useConfirmedWrite('POST /orders', {
    inline: true,
    onSuccess: ({ id, status }) => {
      replaceScreen('Order', { id });
      if (status === 'pending') void payByCard.run(id);
    },
  });
  const readCoins: Rule<number> =
    method === 'both' ? parseCoins : () => ({ value: method === 'coins' ? amountCents : 0 });
  const form = useForm(
    {
      deliveryDetails: requiredText('Tell the seller how to reach you.', MAX_DELIVERY_CHARACTERS),
      coinsUsed: readCoins,
    },
    { initial: { coinsUsed: startingCoins }, write },
  );
  const price = priceOrder(listing.priceCents, percentOff, readCoins(form.values.coinsUsed).value ?? 0);

  const placeOrder = form.submit(({ deliveryDetails }) =>
    write.run({
      body: {
        listingId: listing.id,
        coinsUsed: price.coinsUsed,
        expectedCents: amountCents,
        couponCode: coupon?.code,
        deliveryDetails,
        referralId,
        shareLinkId,
      },
    }),
  );

  /** Retry would send the terms from before the change. */
  function afterReset<Value>(set: (value: Value) => void): (value: Value) => void {
    return (value) => {
      if (write.error) write.reset();
      set(value);
    };
  }

  return {
    coupon,
    setCoupon: afterReset<Coupon | null>(setCoupon),
    methods,
    method,
    setMethod: afterReset<Method>(setMethod),
    form,
    price,
    shortCoins: Math.max(0, price.coinsUsed - availableCoins),
    cashbackCoins: referralId ? shareOf(amountCents, listing.cashbackPercent) : 0,
    write,
    placeOrder,
  };
}
