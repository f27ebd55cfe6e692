import type { DeskUserDetail } from '@vouch/contract/api/desk';
import type { Wallet } from '@vouch/contract/api/wallet';
import { maskAccount } from '@vouch/contract/rules/bank';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Group';
import { PersonRow } from '@/components/PersonRow';
import { useMoney } from '@/hooks/useConfig';
import { formatDate } from '@/lib/dates';

export function AccountFacts({ account, wallet }: { account: DeskUserDetail; wallet: Wallet }): ReactElement {
  const money = useMoney();
  const { id, contact, createdAt, purgeAt, bank } = account;
  return (
    <Card>
      <PersonRow person={account} onPress={() => openScreen('UserProfile', { id })} />
      <View className="gap-1">
        <Fact label="Contact" value={contact ?? 'Erased'} />
        <Fact label="Joined" value={formatDate(createdAt)} />
        {!!purgeAt && <Fact label="Erasure" value={formatDate(purgeAt)} />}
        <Fact label="Bank" value={bank ? `${bank.holderName} ${maskAccount(bank.lastFour)}` : 'None linked'} />
      </View>
      <View className="gap-1 border-t border-line pt-3">
        <Fact isTotal label="Balance" value={money.withWorth(wallet.balance)} />
        <Fact label="Available" value={money.coins(wallet.available)} />
        <Fact label="Pending" value={money.coins(wallet.pending)} />
        <Fact label="In escrow" value={money.coins(wallet.escrow)} />
      </View>
    </Card>
  );
}
