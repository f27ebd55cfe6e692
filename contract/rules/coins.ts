import type { Parsed } from './parsed';
import { countOf, formatCount } from './text';

/** The most that one amount may be, in coins or cents. Sums of such amounts stay exact in a JavaScript number. */
export const MAX_AMOUNT = 100_000_000;

const currencyFormats = new Map<string, Intl.NumberFormat>();

/** One coin is one cent, so this formats the worth of coins too. */
export function formatMoney(cents: number, currency: string): string {
  const format = currencyFormats.get(currency) ?? new Intl.NumberFormat('en-US', { style: 'currency', currency });
  currencyFormats.set(currency, format);
  return format.format(cents / 100);
}

export function formatCoins(coins: number): string {
  return countOf(coins, 'coin');
}

/** "200 coins ($2.00)". */
export function formatCoinsWithWorth(coins: number, currency: string): string {
  return `${formatCoins(coins)} (${formatMoney(coins, currency)})`;
}

/** "12.34", for files and for fields that are filled in ahead. */
export function formatCurrencyUnits(cents: number): string {
  return `${Math.trunc(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

export function totalCoins(lines: { coins: number }[]): number {
  return lines.reduce((total, { coins }) => total + coins, 0);
}

const PLAIN_OR_GROUPED = /^(\d+|[1-9]\d{0,2}([, '’])\d{3}(\2\d{3})*)$/;
const GROUPED_WITH_DOTS = /^[1-9]\d{0,2}(\.\d{3})+$/;

/** Folds full-width digits and the non-breaking spaces that phones and spreadsheets put between thousands. */
function tidy(typed: string): string {
  return typed.normalize('NFKC').trim();
}

function digitsOf(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

export function parseCoins(typed: string): Parsed<number> {
  const text = tidy(typed).replace(/\s*coins?$/i, '');
  if (text === '') return { problem: 'Enter a number of coins.' };
  if (/^[-−–]/.test(text)) return { problem: 'Coins cannot be negative.' };
  if (!PLAIN_OR_GROUPED.test(text)) {
    return /^\d*[.,]\d+$/.test(text)
      ? { problem: 'Coins are whole numbers. Leave out the decimal mark.' }
      : { problem: 'Use digits only, such as 1000 or 1,000.' };
  }
  const value = digitsOf(text);
  return value > MAX_AMOUNT ? { problem: `The most at once is ${formatCoins(MAX_AMOUNT)}.` } : { value };
}

/** Reads a sum of money, such as "12.50", "12,50" or "$1,200", as cents. */
export function parsePrice(typed: string): Parsed<number> {
  const text = tidy(typed).replace(/^[$€£₹¥]\s*|\s*[$€£₹¥]$/, '');
  if (text === '') return { problem: 'Enter an amount.' };
  if (/^[-−–]/.test(text)) return { problem: 'An amount cannot be negative.' };
  const [, whole = text, mark, fraction = ''] = /^(.*)([.,])(\d{1,2})$/.exec(text) ?? [];
  if (!mark && GROUPED_WITH_DOTS.test(whole)) {
    return { problem: `“${text}” can be read in two ways. Use at most two decimals, and no dot between thousands.` };
  }
  const isReadable =
    whole === '' ||
    (mark === ',' && GROUPED_WITH_DOTS.test(whole)) ||
    (PLAIN_OR_GROUPED.test(whole) && !(mark && whole.includes(mark)));
  if (!isReadable) return { problem: 'Use digits with at most two decimals, such as 12.50.' };
  const value = digitsOf(whole) * 100 + Number(fraction.padEnd(2, '0'));
  return value > MAX_AMOUNT ? { problem: `The most is ${formatCount(MAX_AMOUNT / 100)}.` } : { value };
}
