import type { BankDetails } from '@vouch/contract/rules/bank';
import { formatCurrencyUnits } from '@vouch/contract/rules/coins';
import { stringify } from 'csv-stringify/sync';

type PayoutLine = BankDetails & { id: string; coins: number };

const COLUMNS = {
  id: 'cashout_id',
  holderName: 'holder_name',
  iban: 'iban',
  routingNumber: 'routing_number',
  accountNumber: 'account_number',
  amount: 'amount',
  currency: 'currency',
};

export function toPayoutCsv(lines: PayoutLine[], currency: string): string {
  const records = lines.map((line) => ({
    ...line,
    // Where a spreadsheet splits on semicolons it ignores our quotes, so one could start a cell with a formula.
    holderName: line.holderName.replaceAll(';', ' ').trim(),
    amount: formatCurrencyUnits(line.coins),
    currency,
  }));
  // Without the byte-order mark, Excel reads accented names in the wrong encoding.
  return stringify(records, {
    columns: COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
}
