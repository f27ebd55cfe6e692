import type { BankFields } from '@vouch/contract/api/wallet';
import type { Served } from '@vouch/contract/api/call';
import type { BankDetails } from '@vouch/contract/rules/bank';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/refusal';

/** A bank account as it is stored: nothing in clear but its last four digits. */
export interface StoredPayee {
  sealedPayee: string;
  lastFour: string;
  accountHash: string;
}

export function toBankDetails(fields: Served<typeof BankFields>): BankDetails {
  const { holderName, iban, routingNumber, accountNumber } = fields;
  if (iban && !routingNumber && !accountNumber) return { holderName, iban };
  if (!iban && routingNumber && accountNumber) return { holderName, routingNumber, accountNumber };
  throw invalid('bank_incomplete', 'Give either an IBAN, or a routing number and an account number.');
}

export function sealPayee({ secrets }: Context, details: BankDetails): StoredPayee {
  const number = 'iban' in details ? details.iban : details.accountNumber;
  // Banks ignore leading zeros, so adding one must not hide that two users share an account.
  const identity = 'iban' in details ? [number] : [details.routingNumber, number.replace(/^0+/, '')];
  return {
    sealedPayee: secrets.seal(JSON.stringify(details)),
    lastFour: number.slice(-4),
    accountHash: secrets.digest('bank account', ...identity),
  };
}

export function unsealPayee({ secrets }: Context, { sealedPayee }: Pick<StoredPayee, 'sealedPayee'>): BankDetails {
  return JSON.parse(secrets.unseal(sealedPayee)) as BankDetails;
}
