import type { PayoutBatch } from '@vouch/contract/api/desk-payouts';
import { batchFileName, batchName } from '@vouch/contract/rules/desk';
import { countOf } from '@vouch/contract/rules/text';
import { useMoney } from '@/hooks/useConfig';
import { useAction, useWrite } from '@/hooks/useWrite';
import { downloadFile } from '@/lib/api/download';
import { formatDateTime } from '@/lib/dates';
import { askReason, confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';
import { REFERENCE_QUESTION } from './useDecideCashouts';

export interface BatchActions {
  isBusy: boolean;
  download: (batch: PayoutBatch) => Promise<void>;
  markPaid: (batch: PayoutBatch) => Promise<void>;
}

export function useBatchActions(): BatchActions {
  const money = useMoney();
  const download = useAction((id: string) =>
    downloadFile('GET /admin/payout-batches/:id/file', { params: { id } }, batchFileName(id)),
  );
  const markPaid = useWrite('POST /admin/payout-batches/:id/paid', {
    onSuccess: ({ id }) => toast(`Batch ${batchName(id)} is marked paid.`),
  });
  return {
    isBusy: download.isBusy || markPaid.isBusy,
    async download({ id, downloadedAt }) {
      const isWanted =
        !downloadedAt ||
        (await confirm({
          title: 'Download this batch again?',
          message: `It was last downloaded on ${formatDateTime(downloadedAt)}. If your bank has paid an earlier file, mark its cashouts paid first, or they will be paid twice.`,
          confirmLabel: 'Download again',
        }));
      if (isWanted) await download.run(id);
    },
    async markPaid({ id, inFile }) {
      const reference = await askReason({
        ...REFERENCE_QUESTION,
        title: `Mark batch ${batchName(id)} paid?`,
        message: `Do this once your bank has sent ${money.worth(inFile.coins)} for ${countOf(inFile.count, 'cashout')}. Each user sees the reference.`,
        confirmLabel: 'Record the payment',
      });
      if (reference) await markPaid.run({ params: { id }, body: { reference, coins: inFile.coins } });
    },
  };
}
