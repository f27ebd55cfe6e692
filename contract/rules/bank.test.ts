import fc from 'fast-check';
import { composeIBAN } from 'ibantools';
import { expect, test } from 'vitest';
import { parseAccountNumber, parseIban, parseRoutingNumber } from './bank';

const SEEDED = { seed: 20, numRuns: 300 };
const digits = (length) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));
const ibans = digits(18).map((bban) => composeIBAN({ countryCode: 'DE', bban })!);
const separators = fc.array(fc.constantFrom('', ' ', '-', '\u00a0', '\u200e', '\n'), { minLength: 30, maxLength: 30 });
const spread = (text, gaps) => [...text].map((character, place) => gaps[place] + character).join('');

function mistype(text, place, by) {
  return text.slice(0, place) + ((Number(text[place]) + by) % 10) + text.slice(place + 1);
}

test('an IBAN is read the same in either case, however it is spaced', () => {
  fc.assert(
    fc.property(ibans, separators, (iban, gaps) => parseIban(spread(iban.toLowerCase(), gaps)).value === iban),
    SEEDED,
  );
  expect(parseIban('IBAN: gb82 west 1234 5698 7654 32')).toEqual({ value: 'GB82WEST12345698765432' });
});

test('one wrong digit in an IBAN or a routing number is always caught', () => {
  const slips = fc.integer({ min: 1, max: 9 });
  fc.assert(
    fc.property(ibans, fc.integer({ min: 2, max: 21 }), slips, (iban, place, by) => {
      expect(parseIban(mistype(iban, place, by)).problem).toMatch(/wrong/);
    }),
    SEEDED,
  );
  fc.assert(
    fc.property(fc.constantFrom('021000021', '011401533', '110000000'), fc.nat(8), slips, (routing, place, by) => {
      expect(parseRoutingNumber(routing)).toEqual({ value: routing });
      expect(parseRoutingNumber(mistype(routing, place, by)).problem).toMatch(/wrong digit/);
    }),
    SEEDED,
  );
});

test('an account number keeps its leading zeros', () => {
  expect(parseAccountNumber(' 0001-2345 ６７ ')).toEqual({ value: '0001234567' });
});

test.each([
  [parseIban, '370400440532013000', /starts with two letters/],
  [parseIban, 'DE89 3704 0044 0532 0130 0', /missing/],
  [parseRoutingNumber, '21000021', /nine digits/],
  [parseRoutingNumber, '000000000', /wrong digit/],
  [parseAccountNumber, '123', /4 to 17/],
  [parseAccountNumber, '1.2345E+11', /4 to 17/],
])('a bank number that cannot be right is refused with the cause (%#)', (parse, typed, cause) => {
  expect(parse(typed).problem).toMatch(cause);
});
