import { BankFields } from '@vouch/contract/api/wallet';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toPayoutCsv } from './payout-csv';

/** As a spreadsheet reads a line: a quote means something only at the start of a cell. */
function cellsOf(line: string, separator: string) {
  const cell = new RegExp(`(?:^|${separator})(?:"((?:[^"]|"")*)"([^${separator}]*)|([^${separator}]*))`, 'g');
  return [...line.matchAll(cell)].map(([, quoted, rest, plain]) => plain ?? quoted!.replaceAll('""', '"') + rest);
}

const typedName = fc
  .array(fc.constantFrom(...'=+-@＝＋;,"\t\r\n\' é李', 'SUM(A1)', 'Ana'), { minLength: 1, maxLength: 8 })
  .map((parts) => BankFields.safeParse({ holderName: parts.join('') }).data?.holderName)
  .filter((name) => name !== undefined);

it('has one line for a cashout, with its exact amount and account, and no cell that a spreadsheet would run', () => {
  const accountNumber = fc.stringMatching(/^0{0,4}\d{4,13}$/);
  fc.assert(
    fc.property(
      typedName,
      accountNumber,
      fc.integer({ min: 1, max: 100_000_000 }),
      (holderName, accountNumber, coins) => {
        const csv = toPayoutCsv([{ id: 'a1', holderName, routingNumber: '021000021', accountNumber, coins }], 'EUR');
        const [, line = '', ...others] = csv.split(/\r\n|[\r\n]/);
        expect(others).toEqual(['']);
        const [, , , routing, account, amount = '', currency] = cellsOf(line, ',');
        expect([routing, account, currency]).toEqual(['021000021', accountNumber, 'EUR']);
        expect(amount).toMatch(/^\d+\.\d\d$/);
        expect(Number(amount.replace('.', ''))).toBe(coins);
        const cells = [',', ';', '\t'].flatMap((separator) => cellsOf(line, separator));
        expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell.normalize('NFKC')))).toEqual([]);
      },
    ),
    { seed: 2027, numRuns: 2_000 },
  );
});
