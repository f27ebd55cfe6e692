import type { Feed } from '@vouch/contract/rules/topics';
import { create } from 'zustand';
import { openAccount } from '@/lib/storage/account';

/** The Social and Professional switch on Home. Compose starts from it too. */
export const useFeedChoice = create<{ feed: Feed; setFeed: (feed: Feed) => void }>((set) => ({
  feed: 'social',
  setFeed: (feed) => set({ feed }),
}));

openAccount.subscribe(() => useFeedChoice.setState({ feed: 'social' }));
