import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_AMOUNT } from './coins';
import { earnedCoins } from './collabs';
import { endOfPoolWeek, shareOfPool } from './earnings';

const coins = fc.integer({ min: 1, max: MAX_AMOUNT });
const seeded = { seed: 7 };

test('engagement pay is the exact whole number of coins, up to the cap', () => {
  fc.assert(
    fc.property(coins, coins, fc.nat(2_000_000_000), (rate, capCoins, views) => {
      const exact = Number((BigInt(rate) * BigInt(views)) / 1000n);
      expect(earnedCoins({ model: 'engagement', rate, capCoins }, views)).toBe(Math.min(exact, capCoins));
    }),
    seeded,
  );
});

test('shares never exceed the pool, and leave less than a coin for each creator', () => {
  fc.assert(
    fc.property(coins, fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1 }), (pool, points) => {
      const total = points.reduce((sum, own) => sum + own);
      const left = points.reduce((rest, own) => rest - shareOfPool(pool, own, total), pool);
      expect(left).toBeGreaterThanOrEqual(0);
      expect(left).toBeLessThan(points.length);
    }),
    seeded,
  );
});

test('a pool week ends as Monday begins in UTC', () => {
  expect(endOfPoolWeek(new Date('2027-01-10T23:59:59.999Z'))).toEqual(new Date('2027-01-11T00:00:00Z'));
  expect(endOfPoolWeek(new Date('2027-01-11T00:00:00Z'))).toEqual(new Date('2027-01-18T00:00:00Z'));
});
