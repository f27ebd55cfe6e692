import type { CashoutState } from '@vouch/contract/rules/cashouts';
import { batchName } from '@vouch/contract/rules/desk';
import { type ReactElement, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { CashoutCard, cashoutColumns } from '@/components/admin/CashoutRows';
import { DecisionBar } from '@/components/admin/DecisionBar';
import { DeskList, useShowsTables } from '@/components/admin/DeskList';
import { MakeBatch } from '@/components/admin/MakeBatch';
import { PausedNotice } from '@/components/admin/PayoutsPaused';
import { SelectAll, SelectListed } from '@/components/admin/SelectAll';
import { useSelection } from '@/components/admin/useSelection';
import { type Choice, ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useConfig } from '@/hooks/useConfig';
import { usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';

const STATES: Choice<CashoutState>[] = [
  { value: 'requested', label: 'Requested' },
  { value: 'approved', label: 'Approved' },
  { value: 'paid', label: 'Paid' },
  { value: 'rejected', label: 'Rejected' },
];

export function AdminCashoutsScreen({ route }: ScreenProps<'AdminCashouts'>): ReactElement {
  const { userId, batchId } = route.params ?? {};
  const [state, setState] = useState(route.params?.state ?? 'requested');
  const cashouts = usePaged('GET /admin/cashouts', { query: { state, userId, batchId } });
  const overview = useRead('GET /admin/overview').data;
  const selection = useSelection();
  const { currency } = useConfig();
  const isPaused = !!overview?.payoutsPausedAt;
  const isWorkingQueue = !userId && !batchId && !isPaused;
  const isRecording = state === 'approved' || (state === 'requested' && isPaused);

  function showState(next: CashoutState): void {
    selection.clear();
    setState(next);
  }

  return (
    <Screen
      title={batchId ? `Batch ${batchName(batchId)}` : userId ? 'This user’s cashouts' : 'Cashouts'}
      scroll={false}
      wide={useShowsTables()}
      footer={selection.items.length > 0 && <DecisionBar state={state} isPaused={isPaused} selection={selection} />}
    >
      <DeskList
        list={cashouts}
        header={
          <>
            <ChoiceChips scroll label="State" options={STATES} value={state} onChange={showState} />
            {isPaused && <PausedNotice />}
            {isWorkingQueue && <MakeBatch count={overview?.cashoutsToBatch} />}
            {isWorkingQueue && state === 'requested' && cashouts.items.length > 0 && (
              <SelectAll selection={selection} />
            )}
            {isRecording && cashouts.items.length > 1 && <SelectListed items={cashouts.items} selection={selection} />}
          </>
        }
        columns={cashoutColumns(selection, currency)}
        renderItem={(cashout) => <CashoutCard cashout={cashout} selection={selection} />}
        empty={
          <EmptyState
            icon="cash-outline"
            title={`No ${state} cashouts`}
            text="New ones arrive under Requested, oldest first."
          />
        }
      />
    </Screen>
  );
}
