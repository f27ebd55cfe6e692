import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCoinsWithWorth, formatCurrencyUnits, MAX_AMOUNT, parseCoins, parsePrice } from './coins';

const seeded = { seed: 20270106, numRuns: 500 };
const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });

describe('coins as people type them', () => {
  it.each(['1,000', '1 000', ' 1000 ', '1\u202F000', '１０００', '1,000 coins'])('reads %j as 1000', (typed) => {
    expect(parseCoins(typed)).toEqual({ value: 1000 });
  });

  it.each([
    ['99,99', 'whole numbers'],
    ['1.5', 'whole numbers'],
    ['1.000', 'whole numbers'],
    ['0,500', 'whole numbers'],
    ['1e3', 'digits only'],
    ['1,00,0', 'digits only'],
    ['-5', 'negative'],
    ['', 'Enter a number'],
    ['9'.repeat(400), 'The most'],
  ])('refuses %j and names the cause', (typed, cause) => {
    expect(parseCoins(typed).problem).toContain(cause);
  });

  it('reads back any amount in any grouping', () => {
    fc.assert(
      fc.property(
        amounts,
        fc.constantFrom('en-US', 'fr-FR', 'de-CH'),
        (coins, locale) => parseCoins(coins.toLocaleString(locale)).value === coins,
      ),
      seeded,
    );
  });
});

describe('prices as people type them', () => {
  it.each([
    ['12.50', 1250],
    ['12,50', 1250],
    ['12.5', 1250],
    ['.5', 50],
    ['$1,200', 120_000],
    ['1.200,50 €', 120_050],
    ['$ 1,200.05', 120_005],
  ])('reads %j as %i cents', (typed, value) => {
    expect(parsePrice(typed)).toEqual({ value });
  });

  it.each(['1.200', '1,200,50', '12.345', '1e3', '-1', '$', 'ten'])('refuses %j', (typed) => {
    expect(parsePrice(typed).problem).toBeTypeOf('string');
  });

  it('reads back any amount, however its country writes it', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom('en-US', 'de-DE', 'fr-FR'), (cents, locale) => {
        expect(parsePrice((cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }))).toEqual({
          value: cents,
        });
        expect(parsePrice(formatCurrencyUnits(cents))).toEqual({ value: cents });
      }),
      seeded,
    );
  });
});

it('gives a whole amount within the limit, or a cause, for anything at all', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123456789 ,.$-e'), maxLength: 14 });
  fc.assert(
    fc.property(typing, (typed) =>
      [parseCoins(typed), parsePrice(typed)].every(
        ({ value, problem }) => problem || (Number.isInteger(value) && value >= 0 && value <= MAX_AMOUNT),
      ),
    ),
    seeded,
  );
});

it('shows coins with their worth', () => {
  expect([formatCoinsWithWorth(200, 'USD'), formatCoinsWithWorth(1, 'EUR')]).toEqual([
    '200 coins ($2.00)',
    '1 coin (€0.01)',
  ]);
});
