import type { CashoutAllowance } from '@vouch/contract/api/cashouts';
import { findCashoutProblem } from '@vouch/contract/rules/cashouts';
import { parseCoins } from '@vouch/contract/rules/coins';
import type { Rule } from '@/lib/field-rules';

export const someCoins: Rule<number> = (typed) => {
  const parsed = parseCoins(typed);
  return parsed.value === 0 ? { problem: 'Enter at least 1 coin.' } : parsed;
};

/** Until the allowance has loaded, the server alone judges the limits. */
export function cashoutCoins(allowance: CashoutAllowance | undefined, currency: string): Rule<number> {
  return (typed) => {
    const parsed = typed.trim() ? parseCoins(typed) : { value: 0 };
    if (parsed.value === undefined || !allowance) return parseCoins(typed);
    const problem = findCashoutProblem(parsed.value, allowance, currency)?.message;
    return problem ? { problem } : parsed;
  };
}
