import { formatCoins } from '@vouch/contract/rules/coins';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from './Button';
import { Notice } from './Notice';

interface ShortfallProps {
  neededCoins: number;
  /** Undefined until the wallet has loaded. */
  availableCoins: number | undefined;
}

/** Add coins opens over the form, which is still there afterwards. */
export function Shortfall({ neededCoins, availableCoins }: ShortfallProps): ReactElement | null {
  if (availableCoins === undefined || availableCoins >= neededCoins) return null;
  const coins = neededCoins - availableCoins;
  return (
    <Notice
      tone="danger"
      icon="wallet-outline"
      title={`You are ${formatCoins(coins)} short`}
      text="Add coins or choose a smaller amount. What you typed stays here."
    >
      <Button capsule icon="add" label="Add coins" onPress={() => openScreen('AddCoins', { coins })} />
    </Notice>
  );
}
