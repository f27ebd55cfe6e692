import type { Wallet } from '@vouch/contract/api/wallet';
import { formatCoins } from '@vouch/contract/rules/coins';
import { formatCount } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { IconDisc } from '@/components/Badge';
import { useCanMoveCoins } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const ACTIONS = [
  { label: 'Add coins', icon: 'add', screen: 'AddCoins' },
  { label: 'Send', icon: 'paper-plane-outline', screen: 'Send' },
  { label: 'Cash out', icon: 'cash-outline', screen: 'CashOut' },
  { label: 'Link bank', icon: 'business-outline', screen: 'LinkBank' },
] as const;

function Part({ label, coins, onPress }: { label: string; coins: number; onPress?: () => void }): ReactElement {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${formatCoins(coins)}`}
      onPress={onPress}
      className="min-w-20 grow rounded-control bg-page px-3 py-2"
    >
      <View className="flex-row items-center gap-0.5">
        <Text variant="meta">{label}</Text>
        {onPress && <Icon name="chevron-forward" size={12} color="muted" />}
      </View>
      <Text variant="heading">{formatCount(coins)}</Text>
    </Box>
  );
}

/** Where the coins are, and the four things to do with them. */
export function WalletPanel({ wallet }: { wallet: Wallet }): ReactElement {
  const canMoveCoins = useCanMoveCoins();
  return (
    <View className="-mx-3 gap-4 rounded-b-sheet bg-white px-3 pb-4">
      <View className="flex-row flex-wrap gap-2">
        <Part label="Available" coins={wallet.available} />
        <Part label="Pending" coins={wallet.pending} onPress={() => openScreen('Escrow', { kind: 'hold' })} />
        <Part label="In escrow" coins={wallet.escrow} onPress={() => openScreen('Escrow')} />
      </View>
      <View className={`flex-row ${canMoveCoins ? '' : 'opacity-40'}`}>
        {ACTIONS.map(({ label, icon, screen }) => (
          <Touchable
            key={screen}
            aria-label={label}
            disabled={!canMoveCoins}
            onPress={() => openScreen(screen)}
            className="flex-1 items-center gap-1.5"
          >
            <IconDisc icon={icon} size={48} tone={screen === 'CashOut' ? 'black' : 'wallet'} />
            <Text variant="small" weight="semibold" color="heading" className="text-center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
