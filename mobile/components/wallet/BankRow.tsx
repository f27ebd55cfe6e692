import type { BankAccount } from '@vouch/contract/api/wallet';
import { maskAccount } from '@vouch/contract/rules/bank';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Row } from '@/components/Group';

export function BankRow({ bank }: { bank: BankAccount | null }): ReactElement {
  return (
    <Row
      icon="business-outline"
      label={bank ? `Bank account ${maskAccount(bank.lastFour)}` : 'Link a bank account'}
      detail={bank?.holderName ?? 'Cashouts are paid to it'}
      onPress={() => openScreen('LinkBank')}
    />
  );
}
