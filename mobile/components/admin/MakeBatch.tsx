import { batchName } from '@vouch/contract/rules/desk';
import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { MoneyButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useWrite } from '@/hooks/useWrite';
import { toast } from '@/stores/toast';
import { formatWaiting } from './Waiting';

/** Shows only when approved cashouts wait for a batch. */
export function MakeBatch({ count = 0 }: { count?: number }): ReactElement | null {
  const make = useWrite('POST /admin/payout-batches', {
    onSuccess: ({ id }) => {
      toast(`Batch ${batchName(id)} is ready to download.`);
      openScreen('AdminBatches');
    },
  });
  if (count === 0) return null;
  return (
    <Notice
      tone="wallet"
      icon="layers-outline"
      text={`${formatWaiting(count)} approved ${count === 1 ? 'cashout is' : 'cashouts are'} in no batch yet.`}
    >
      <MoneyButton capsule label="Make a batch" isBusy={make.isBusy} onPress={() => make.run({})} />
    </Notice>
  );
}
