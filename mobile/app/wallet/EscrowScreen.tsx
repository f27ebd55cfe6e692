import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { IconDisc } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { openSource } from '@/components/wallet/open-source';
import { ReceiptRow } from '@/components/wallet/ReceiptRow';
import { usePaged } from '@/hooks/usePaged';
import { formatDate } from '@/lib/dates';

const KINDS = {
  escrow: {
    title: 'In escrow',
    none: 'Nothing is in escrow',
    about: 'Rewards and budgets that you offer leave your balance and wait here. What nobody earns comes back.',
  },
  hold: {
    title: 'Pending',
    none: 'Nothing is pending',
    about: 'Coins for a requested cashout or an unpaid order stay in your balance, but cannot be spent.',
  },
};

const PURPOSES = {
  ask: { name: 'Ask reward', icon: 'help-circle-outline' },
  collab: { name: 'Collaboration budget', icon: 'megaphone-outline' },
  cashout: { name: 'Cashout', icon: 'cash-outline' },
  order: { name: 'Unpaid order', icon: 'bag-outline' },
} as const;

export function EscrowScreen({ route }: ScreenProps<'Escrow'>): ReactElement {
  const kind = route.params?.kind === 'hold' ? 'hold' : 'escrow';
  const { title, none, about } = KINDS[kind];
  const list = usePaged('GET /wallet/holdings', { query: { kind } });
  return (
    <Screen title={title} scroll={false}>
      <PagedList
        list={list}
        header={list.items.length > 0 && <Notice tone="wallet" icon="lock-closed-outline" text={about} />}
        renderItem={({ purpose, refId, title: text, coins, createdAt }) => (
          <ReceiptRow
            left={<IconDisc tone="wallet" icon={PURPOSES[purpose].icon} />}
            title={text || PURPOSES[purpose].name}
            detail={`${text ? `${PURPOSES[purpose].name} · ` : ''}Since ${formatDate(createdAt)}`}
            coins={coins}
            onPress={() => openSource(purpose, refId)}
          />
        )}
        skeleton={<RowSkeleton />}
        empty={<EmptyState icon="lock-open-outline" title={none} text={about} />}
      />
    </Screen>
  );
}
