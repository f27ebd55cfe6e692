import type { Config } from '@vouch/contract/api/service';
import { formatCoins, formatCoinsWithWorth, formatMoney } from '@vouch/contract/rules/coins';
import { createContext, useContext } from 'react';

export const ConfigContext = createContext<Config | undefined>(undefined);

/** What this deployment offers. No screen is shown before it is known. */
export function useConfig(): Config {
  const config = useContext(ConfigContext);
  if (!config) throw new Error('useConfig needs the app around it.');
  return config;
}

interface Money {
  /** "200 coins". */
  coins: (coins: number) => string;
  /** "$2.00", from coins or from cents. */
  worth: (cents: number) => string;
  /** "200 coins ($2.00)". */
  withWorth: (coins: number) => string;
}

export function useMoney(): Money {
  const { currency } = useConfig();
  return {
    coins: formatCoins,
    worth: (cents) => formatMoney(cents, currency),
    withWorth: (coins) => formatCoinsWithWorth(coins, currency),
  };
}
