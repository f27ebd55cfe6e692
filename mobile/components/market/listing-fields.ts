import type { Listing } from '@vouch/contract/api/listings';
import { formatCurrencyUnits, parsePrice } from '@vouch/contract/rules/coins';
import {
  MAX_DESCRIPTION_CHARACTERS,
  MAX_SHARE_PERCENT,
  MAX_TITLE_CHARACTERS,
  parsePercent,
  parseStock,
} from '@vouch/contract/rules/market';
import { anyText, requiredText, type Rule } from '@/lib/field-rules';

const share: Rule<number> = (typed) => parsePercent(typed.trim() || '0', 0, MAX_SHARE_PERCENT);

const price: Rule<number> = (typed) => {
  const parsed = parsePrice(typed);
  return parsed.value === 0 ? { problem: 'The price must be more than 0.' } : parsed;
};

export const LISTING_RULES = {
  title: requiredText('Give it a title.', MAX_TITLE_CHARACTERS),
  description: anyText(MAX_DESCRIPTION_CHARACTERS),
  priceCents: price,
  stock: parseStock,
  cashbackPercent: share,
  commissionPercent: share,
};

export function asTyped(listing: Listing): Record<keyof typeof LISTING_RULES, string> {
  return {
    title: listing.title,
    description: listing.description,
    priceCents: formatCurrencyUnits(listing.priceCents),
    stock: String(listing.stock ?? ''),
    cashbackPercent: String(listing.cashbackPercent || ''),
    commissionPercent: String(listing.commissionPercent || ''),
  };
}
