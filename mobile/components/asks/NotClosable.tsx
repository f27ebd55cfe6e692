import type { Ask } from '@vouch/contract/api/asks';
import type { ReactElement } from 'react';
import { replaceScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

function explain({ status, rewardCoins, closedReferralId }: Ask): { title: string; text?: string } {
  if (status === 'open')
    return {
      title: 'You cannot close this Ask',
      text: 'Only its owner can, from an active account and before its deadline.',
    };
  const text = rewardCoins > 0 ? `The reward was ${closedReferralId ? 'paid' : 'returned'}.` : undefined;
  return { title: status === 'closed' ? 'This Ask is closed' : 'This Ask has expired', text };
}

/** Also what follows a close whose reply was lost, so it says what became of the coins. */
export function NotClosable({ ask }: { ask: Ask }): ReactElement {
  return (
    <EmptyState icon="lock-closed-outline" {...explain(ask)}>
      <Button capsule label="See the Ask" onPress={() => replaceScreen('AskDetail', { id: ask.id })} />
    </EmptyState>
  );
}
