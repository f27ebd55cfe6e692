import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDeletionList, parseReceipt, RECEIPT_ALPHABET } from './privacy';

const RECEIPT = 'DEL-7K30-9QXA-2B1F';
const ANA = '01900000-0000-7000-8000-00000000000a';
const BEN = '01900000-0000-7000-8000-00000000000b';
const DAY = '2027-01-20T12:00:00.000Z';

test.each([RECEIPT, ' del 7k30 9qxa 2b1f ', '7K3O9QXA2BlF', 'DEL–7K30–9QXA–2BIF'])(
  '“%s” is read as one receipt',
  (typed) => {
    expect(parseReceipt(typed)).toEqual({ value: RECEIPT });
  },
);

test('every receipt reads back as itself, with or without its prefix', () => {
  const block = fc.string({ unit: fc.constantFrom(...RECEIPT_ALPHABET), minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(fc.tuple(block, block, block), (blocks) => {
      const receipt = ['DEL', ...blocks].join('-');
      expect(parseReceipt(receipt.toLowerCase()).value).toBe(receipt);
      expect(parseReceipt(blocks.join('')).value).toBe(receipt);
    }),
    { seed: 5 },
  );
});

test('a receipt with a character missing is refused with an example', () => {
  expect(parseReceipt(RECEIPT.slice(0, -1)).problem).toContain('looks like');
});

test('the list of deletions is read from the downloaded file, and from bare ids', () => {
  expect(
    parseDeletionList(`receipt,account,erasure\r\n${RECEIPT},${ANA},${DAY}\r\n\r\n ${BEN.toUpperCase()}`).value,
  ).toEqual([{ userId: ANA, receipt: RECEIPT, purgeAt: DAY }, { userId: BEN }]);
});

test('an account that the log shows as restored is left off the list', () => {
  const log = [
    { userId: ANA, receipt: RECEIPT, purgeAt: DAY, msg: 'Deletion requested' },
    { userId: BEN, receipt: RECEIPT, purgeAt: DAY, msg: 'Deletion requested' },
    { userId: BEN, receipt: RECEIPT, msg: 'Deletion withdrawn' },
  ];
  expect(parseDeletionList(log.map((line) => JSON.stringify(line)).join('\n')).value).toEqual([
    { userId: ANA, receipt: RECEIPT, purgeAt: DAY },
  ]);
});

test('a line with no id is named', () => {
  expect(parseDeletionList(`${ANA}\nana@example.com`).problem).toBe('Line 2 holds no account id.');
});
