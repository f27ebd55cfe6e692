import { isValidIBAN } from 'ibantools';
import type { Parsed } from './parsed';

export const MAX_HOLDER_CHARACTERS = 70;

export type BankDetails = { holderName: string } & (
  { iban: string } | { routingNumber: string; accountNumber: string }
);

/** Bank numbers are printed in groups, and pasted with invisible marks around them. */
function withoutSeparators(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}.]/gu, '');
}

export function parseIban(typed: string): Parsed<string> {
  const value = withoutSeparators(typed)
    .toUpperCase()
    .replace(/^IBAN:?/, '');
  if (!/^[A-Z]{2}\d{2}[A-Z\d]+$/.test(value)) {
    return { problem: 'An IBAN starts with two letters and two digits, such as DE89 3704 0044 0532 0130 00.' };
  }
  return isValidIBAN(value) ? { value } : { problem: 'That IBAN has a wrong, missing or extra character.' };
}

const ROUTING_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

export function parseRoutingNumber(typed: string): Parsed<string> {
  const value = withoutSeparators(typed);
  if (!/^\d{9}$/.test(value)) return { problem: 'A routing number has nine digits.' };
  const sum = ROUTING_WEIGHTS.reduce((total, weight, place) => total + weight * Number(value[place]), 0);
  return sum > 0 && sum % 10 === 0 ? { value } : { problem: 'That routing number has a wrong digit.' };
}

/** Leading zeros are part of the number. */
export function parseAccountNumber(typed: string): Parsed<string> {
  const value = withoutSeparators(typed);
  return /^\d{4,17}$/.test(value) ? { value } : { problem: 'An account number has 4 to 17 digits.' };
}

/** How an account is shown everywhere but in the payout file. */
export function maskAccount(lastFour: string): string {
  return `•••• ${lastFour}`;
}
