import type { CoinTxn } from '@vouch/contract/api/wallet';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { IconDisc, type Tone } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDay, formatTime } from '@/lib/dates';
import { openSource } from './open-source';
import { ReceiptRow } from './ReceiptRow';

const KIND_LOOKS: Record<CoinTxn['kind'], { icon: IconName; tone: Tone }> = {
  reward: { icon: 'gift-outline', tone: 'coin' },
  send: { icon: 'arrow-up', tone: 'neutral' },
  receive: { icon: 'arrow-down', tone: 'success' },
  purchase: { icon: 'bag-outline', tone: 'mint' },
  cashout: { icon: 'cash-outline', tone: 'wallet' },
  escrow: { icon: 'lock-closed-outline', tone: 'wallet' },
  refund: { icon: 'return-up-back', tone: 'info' },
};

const STATE_NOTES = { settled: undefined, pending: 'Pending', failed: 'Returned' };

interface TransactionRowProps {
  txn: CoinTxn;
  /** The rows above and below, which decide where a day's block starts and ends. */
  newer?: CoinTxn;
  older?: CoinTxn;
}

export function TransactionRow({ txn, newer, older }: TransactionRowProps): ReactElement {
  const { amount, kind, state, label, source, refId, person, createdAt } = txn;
  const startsDay = !newer || !isSameDay(newer.createdAt, createdAt);
  const endsDay = !older || !isSameDay(older.createdAt, createdAt);
  return (
    <>
      {startsDay && (
        <Text role="heading" variant="small" weight="semibold" className={`px-1 pb-2 ${newer ? 'pt-4' : ''}`}>
          {formatDay(createdAt)}
        </Text>
      )}
      <ReceiptRow
        left={person ? <Avatar person={person} /> : <IconDisc {...KIND_LOOKS[kind]} />}
        title={person?.displayName ?? label}
        detail={[person && label, STATE_NOTES[state], formatTime(createdAt)].filter(Boolean).join(' · ')}
        coins={Math.abs(amount)}
        sign={amount > 0 ? '+' : '−'}
        isVoid={state === 'failed'}
        onPress={() => openSource(source, refId)}
        className={`${startsDay ? 'rounded-t-card' : 'border-t border-line'} ${endsDay ? 'rounded-b-card' : ''}`}
      />
    </>
  );
}
