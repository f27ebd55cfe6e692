import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { toast } from '@/stores/toast';
import type { Selection } from './useSelection';

export function SelectAll({ selection }: { selection: Selection }): ReactElement {
  const selectAll = useAction(() => call('GET /admin/cashouts/unflagged'), {
    onSuccess: ({ items, skippedCount, hasMore }) => {
      selection.replace(items);
      const notes = [
        skippedCount > 0 && `Skipped ${countOf(skippedCount, 'cashout')}: flagged, frozen or your own.`,
        hasMore && 'More wait behind these.',
      ].filter(Boolean);
      if (notes.length > 0) toast(notes.join(' '));
    },
  });
  return (
    <View className="flex-row items-center gap-3">
      <Button
        capsule
        variant="outline"
        icon="checkmark-done"
        label="Select all"
        isBusy={selectAll.isBusy}
        onPress={selectAll.run}
      />
      <Text variant="meta" className="flex-1">
        The whole queue, except flagged and frozen rows.
      </Text>
    </View>
  );
}
