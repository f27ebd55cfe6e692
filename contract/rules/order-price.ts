export interface OrderPrice {
  priceCents: number;
  discountCents: number;
  /** What the buyer pays in all. */
  amountCents: number;
  coinsUsed: number;
  cardCents: number;
}

/** Coupon first, then coins, then card for the rest. A part of a cent goes to the buyer, and spare coins stay theirs. */
export function priceOrder(priceCents: number, percentOff: number, offeredCoins: number): OrderPrice {
  const discountCents = Math.ceil((priceCents * percentOff) / 100);
  const amountCents = priceCents - discountCents;
  const coinsUsed = Math.min(offeredCoins, amountCents);
  return { priceCents, discountCents, amountCents, coinsUsed, cardCents: amountCents - coinsUsed };
}

/** Cashback or commission. A part of a coin stays with the seller. */
export function shareOf(amountCents: number, percent: number): number {
  return Math.floor((amountCents * percent) / 100);
}
