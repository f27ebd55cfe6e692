import type { CoinTxn } from '@vouch/contract/api/wallet';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { ReceiptRow } from '@/components/wallet/ReceiptRow';
import { formatDateTime } from '@/lib/dates';

/** The owner's own screens are closed to an admin, so each source opens its place at the desk. */
function openAtDesk({ source, refId: id, userId, state }: CoinTxn): void {
  const cashoutState = ({ pending: 'requested', settled: 'paid', failed: 'rejected' } as const)[state];
  ({
    user: () => openScreen('AdminUser', { id }),
    payment: () => openScreen('AdminPayments', { userId }),
    cashout: () => openScreen('AdminCashouts', { userId, state: cashoutState }),
    ask: () => openScreen('AskDetail', { id }),
    order: () => openScreen('AdminOrders'),
    collab: () => openScreen('PostDetail', { id }),
    pool: () => openScreen('AdminPool'),
    restore: () => openScreen('AdminAudit', { userId }),
  })[source]();
}

export function LedgerRow({ txn }: { txn: CoinTxn }): ReactElement {
  const { label, person, amount, state, createdAt } = txn;
  return (
    <ReceiptRow
      left={null}
      title={person ? `${label}: ${person.displayName}` : label}
      detail={`${formatDateTime(createdAt)} · ${state}`}
      coins={Math.abs(amount)}
      sign={amount > 0 ? '+' : '−'}
      isVoid={state === 'failed'}
      onPress={() => openAtDesk(txn)}
    />
  );
}
