import { formatCoinsWithWorth } from '@vouch/contract/rules/coins';
import type { Context } from '../platform/context';

/** "200 coins ($2.00)", in the deployment's currency. */
export function worthOf(ctx: Context, coins: number): string {
  return formatCoinsWithWorth(coins, ctx.settings.CURRENCY);
}
