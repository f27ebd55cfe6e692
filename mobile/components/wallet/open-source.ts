import type { TransferSource } from '@vouch/contract/rules/transfers';
import { openScreen } from '@/app/navigation/navigate';

const SCREENS = {
  user: 'UserProfile',
  payment: 'Payment',
  ask: 'AskDetail',
  cashout: 'Cashout',
  order: 'Order',
  collab: 'Collab',
} as const;

/** Opens what coins moved for, or are held for. */
export function openSource(source: TransferSource, id: string): void {
  if (source === 'pool') openScreen('CreatorEarnings');
  // Only its notice explains a payout that was recorded after a restore.
  else if (source === 'restore') openScreen('Activity');
  else openScreen(SCREENS[source], { id });
}
