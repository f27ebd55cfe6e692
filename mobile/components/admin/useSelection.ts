import { useState } from 'react';
import { totalCoins } from '@vouch/contract/rules/coins';

export interface Selected {
  id: string;
  coins: number;
  flags?: string[];
}

export interface Selection {
  items: Selected[];
  totalCoins: number;
  has: (id: string) => boolean;
  toggle: (item: Selected) => void;
  replace: (items: Selected[]) => void;
  clear: () => void;
}

/** It keeps each amount itself, because Select all reaches rows that the list has not loaded. */
export function useSelection(): Selection {
  const [items, replace] = useState<Selected[]>([]);
  return {
    items,
    replace,
    totalCoins: totalCoins(items),
    has: (id) => items.some((item) => item.id === id),
    toggle: (item) =>
      replace((before) => {
        const others = before.filter(({ id }) => id !== item.id);
        return others.length < before.length ? others : [...before, item];
      }),
    clear: () => replace([]),
  };
}
