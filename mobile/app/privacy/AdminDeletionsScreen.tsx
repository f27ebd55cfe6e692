import type { Deletion } from '@vouch/contract/api/privacy';
import { DELETION_VIEWS, type DeletionView, parseReceipt } from '@vouch/contract/rules/privacy';
import { type ReactElement, useState } from 'react';
import { ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { FieldMessage } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { ApplyDeletionsSheet } from '@/components/privacy/ApplyDeletionsSheet';
import { DeletionCard } from '@/components/privacy/DeletionCard';
import { SettleSheet } from '@/components/privacy/SettleSheet';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { useMenu } from '@/hooks/useMenu';
import { usePaged } from '@/hooks/usePaged';
import { useAction } from '@/hooks/useWrite';
import { downloadFile } from '@/lib/api/download';

const VIEWS: Record<DeletionView, { label: string; title: string; text: string }> = {
  due: {
    label: 'Due',
    title: 'Nobody is waiting to be erased',
    text: 'Requests wait here, and are erased by themselves.',
  },
  overdue: {
    label: 'Overdue',
    title: 'Nothing is overdue',
    text: 'An erasure that fails shows here while it is tried again.',
  },
  done: { label: 'Done', title: 'Nothing is erased yet', text: 'The receipts of erased accounts stay here.' },
  owed: { label: 'Owed', title: 'Nothing is owed', text: 'Coins that could not be paid at erasure show here.' },
};
const NO_MATCH = { title: 'No request has that receipt', text: 'A request that was taken back leaves none.' };

export function AdminDeletionsScreen(): ReactElement {
  const [view, setView] = useState<DeletionView>('due');
  const [typed, setTyped] = useState('');
  const [settling, setSettling] = useState<Deletion>();
  const [isApplying, setIsApplying] = useState(false);
  const { value: receipt, problem } = parseReceipt(typed);
  const list = usePaged('GET /admin/deletions', { query: receipt ? { receipt } : { view } });
  const download = useAction(() => downloadFile('GET /admin/deletions/file', {}, 'deletions.csv'), { refresh: false });
  const openMenu = useMenu();

  const counts: Partial<Record<DeletionView, number>> = {
    overdue: list.data?.overdueCount,
    owed: list.data?.owedCount,
  };
  const options = DELETION_VIEWS.map((value) => ({
    value,
    label: VIEWS[value].label + (counts[value] ? ` (${counts[value]})` : ''),
  }));
  const showMenu = (): void =>
    openMenu([
      { label: 'Download the list', icon: 'download-outline', onPress: () => download.run() },
      {
        label: 'Delete accounts by id',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => setIsApplying(true),
      },
    ]);

  return (
    <Screen
      title="Deletions"
      scroll={false}
      action={<IconButton icon="ellipsis-horizontal" label="More" onPress={showMenu} />}
    >
      <PagedList
        list={list}
        header={
          <>
            <SearchBox label="Find a receipt" value={typed} onChangeText={setTyped} />
            <FieldMessage hint={typed && problem} />
            {!receipt && <ChoiceChips scroll label="Show" options={options} value={view} onChange={setView} />}
          </>
        }
        renderItem={(deletion) => <DeletionCard deletion={deletion} onSettle={() => setSettling(deletion)} />}
        empty={<EmptyState icon="trash-outline" {...(receipt ? NO_MATCH : VIEWS[view])} />}
      />
      {settling && <SettleSheet deletion={settling} onClose={() => setSettling(undefined)} />}
      {isApplying && <ApplyDeletionsSheet onClose={() => setIsApplying(false)} />}
    </Screen>
  );
}
