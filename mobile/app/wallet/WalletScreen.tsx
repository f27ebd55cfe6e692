import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GradientHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { Balance } from '@/components/wallet/Balance';
import { PauseNotice } from '@/components/wallet/PauseNotice';
import { TransactionRow } from '@/components/wallet/TransactionRow';
import { UnresolvedPayments } from '@/components/wallet/UnresolvedPayments';
import { WaitingTopUps } from '@/components/wallet/WaitingTopUps';
import { WalletPanel } from '@/components/wallet/WalletPanel';
import { BalanceSkeleton, PanelSkeleton } from '@/components/wallet/WalletSkeleton';
import { usePaged } from '@/hooks/usePaged';
import { useIsOnline } from '@/stores/connection';

export function WalletScreen(): ReactElement {
  const list = usePaged('GET /wallet');
  const { data: wallet, items } = list;
  const mayBeStale = !useIsOnline() || list.error !== null;

  const isLoading = !wallet && !mayBeStale;
  const shortcuts = (
    <View className="flex-row">
      <IconButton icon="receipt-outline" label="Cashouts" onPress={() => openScreen('Cashouts')} />
      <IconButton icon="shield-checkmark-outline" label="PIN and biometrics" onPress={() => openScreen('Security')} />
    </View>
  );
  const header = (
    <GradientHeader tint="wallet" title="Wallet" action={shortcuts}>
      {wallet && <Balance coins={wallet.balance} asOfMs={mayBeStale ? list.dataUpdatedAt : undefined} />}
      {isLoading && <BalanceSkeleton />}
    </GradientHeader>
  );
  return (
    <Screen header={header} scroll={false}>
      <PagedList
        list={list}
        gap={0}
        flushHeader
        extraData={items}
        header={
          <View className="gap-3 px-3">
            {wallet && <WalletPanel wallet={wallet} />}
            {isLoading && <PanelSkeleton />}
            <UnresolvedPayments />
            <PauseNotice />
            <WaitingTopUps />
          </View>
        }
        renderItem={(txn, index) => <TransactionRow txn={txn} newer={items[index - 1]} older={items[index + 1]} />}
        skeleton={<RowSkeleton />}
        empty={
          <EmptyState
            icon="wallet-outline"
            title="No coins have moved yet"
            text="Earn coins by referring someone to an Ask, or add some to reward your own."
          >
            <Button capsule label="See open Asks" onPress={() => openScreen('OpenAsks')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
