import { MAX_REASON_CHARACTERS } from '@vouch/contract/rules/accounts';
import { type ListedDeletion, MAX_REAPPLIED_AT_ONCE, parseDeletionList } from '@vouch/contract/rules/privacy';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Problem } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useForm } from '@/hooks/useForm';
import { useAction } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { requiredText } from '@/lib/field-rules';
import { toast } from '@/stores/toast';

async function applyAll({ list, reason }: { list: ListedDeletion[]; reason: string }): Promise<number> {
  let count = 0;
  for (let start = 0; start < list.length; start += MAX_REAPPLIED_AT_ONCE) {
    const deletions = list.slice(start, start + MAX_REAPPLIED_AT_ONCE);
    count += (await call('POST /admin/deletions', { body: { deletions, reason } })).appliedCount;
  }
  return count;
}

export function ApplyDeletionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const apply = useAction(applyAll, {
    inline: true,
    onSuccess: (count) => {
      onClose();
      toast(count > 0 ? `Deleted ${countOf(count, 'account')}` : 'All of those were unknown or already deleted');
    },
  });
  const form = useForm(
    { list: parseDeletionList, reason: requiredText('Enter the reason.', MAX_REASON_CHARACTERS) },
    { write: apply },
  );
  const count = parseDeletionList(form.values.list).value?.length;
  return (
    <Sheet isOpen title="Delete accounts by id" onClose={onClose} hasUnsaved={form.isUnsaved}>
      <Text color="muted">
        After restoring a backup, paste your latest list of deletions, or the log’s lines about them. An account whose
        day has passed is erased at once.
      </Text>
      <Field
        multiline
        numberOfLines={5}
        label="Accounts"
        autoCapitalize="none"
        autoCorrect={false}
        style={{ maxHeight: 160 }}
        {...form.field('list')}
      />
      <Field label="Reason" {...form.field('reason')} />
      <Problem error={form.error} onRetry={apply.retry} />
      <Button
        variant="danger"
        label={count ? `Delete ${countOf(count, 'account')}` : 'Delete'}
        isBusy={apply.isBusy}
        onPress={form.submit(apply.run)}
      />
    </Sheet>
  );
}
