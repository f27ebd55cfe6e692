import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_AMOUNT } from './coins';
import { MAX_SHARE_PERCENT, parseCouponCode, parsePercent, parseStock } from './market';
import { priceOrder, shareOf } from './order-price';
import { ORDER_STAGES, STAGE_SECONDS, stepsOpenTo } from './order-steps';

const cents = fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: MAX_AMOUNT }));

test('the coupon, the coins and the card add up to the price, and a part of a cent goes to the buyer', () => {
  fc.assert(
    fc.property(cents, fc.nat(100), fc.oneof(fc.constant(0), cents), (priceCents, percentOff, offeredCoins) => {
      const price = priceOrder(priceCents, percentOff, offeredCoins);
      expect(BigInt(price.amountCents)).toBe((BigInt(priceCents) * BigInt(100 - percentOff)) / 100n);
      expect(price.discountCents + price.coinsUsed + price.cardCents).toBe(priceCents);
      expect(Object.values(price).every((part) => Number.isInteger(part) && part >= 0)).toBe(true);
      expect(price.coinsUsed).toBeLessThanOrEqual(offeredCoins);
      expect(price.cardCents === 0 || price.coinsUsed === offeredCoins).toBe(true);
    }),
    { seed: 12, numRuns: 2000 },
  );
});

test('cashback and commission round down, and never pass the proceeds', () => {
  const percent = fc.nat(MAX_SHARE_PERCENT);
  fc.assert(
    fc.property(cents, percent, percent, (amount, cashback, commission) => {
      expect(BigInt(shareOf(amount, cashback))).toBe((BigInt(amount) * BigInt(cashback)) / 100n);
      expect(shareOf(amount, cashback) + shareOf(amount, commission)).toBeLessThanOrEqual(amount);
    }),
    { seed: 12, numRuns: 2000 },
  );
});

test('every stage with a deadline has one step for the timer, and no other stage has any', () => {
  for (const stage of ORDER_STAGES) expect(stepsOpenTo('timer', stage)).toHaveLength(STAGE_SECONDS[stage] ? 1 : 0);
});

test('codes, percentages and stock are read as people type them', () => {
  expect([' spring 10 ', 'ＳＰＲＩＮＧ10', 'Spring10\u200b'].map((typed) => parseCouponCode(typed).value)).toEqual(
    Array(3).fill('SPRING10'),
  );
  expect(parseCouponCode('new–year').value).toBe('NEW-YEAR');
  expect(parseCouponCode('<b>').problem).toMatch(/letters, digits or dashes/);
  expect(['15', ' 15 %', '1.5', '-1', '51', '1,5', ''].map((typed) => parsePercent(typed, 0, 50).value)).toEqual([
    15,
    15,
    ...Array(5).fill(undefined),
  ]);
  expect(['', '0', '1,000', '1e3', '9,99'].map((typed) => parseStock(typed).value)).toEqual([
    null,
    0,
    1000,
    undefined,
    undefined,
  ]);
});
