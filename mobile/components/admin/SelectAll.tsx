import { DESK_LIMITS } from '@vouch/contract/rules/desk';
import { countOf } from '@vouch/contract/rules/text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import type { Selected, Selection } from './useSelection';

function SelectRow({ note, ...button }: ButtonProps & { note: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Button capsule variant="outline" icon="checkmark-done" {...button} />
      <Text variant="meta" aria-live="polite" className="flex-1">
        {note}
      </Text>
    </View>
  );
}

export function SelectAll({ selection }: { selection: Selection }): ReactElement {
  const [outcome, setOutcome] = useState<{ items: Selected[]; note: string }>();
  const selectAll = useAction(() => call('GET /admin/cashouts/unflagged'), {
    onSuccess: ({ items, skippedCount, hasMore }) => {
      const skipped =
        skippedCount > 0
          ? `Skipped ${countOf(skippedCount, 'cashout')}: flagged, frozen or your own.`
          : 'None was skipped.';
      setOutcome({ items, note: hasMore ? `${skipped} More wait behind these.` : skipped });
      selection.replace(items);
    },
  });
  const note = outcome?.items === selection.items ? outcome.note : 'The whole queue, except flagged and frozen rows.';
  return <SelectRow label="Select all" note={note} isBusy={selectAll.isBusy} onPress={selectAll.run} />;
}

/** For recording what the bank has paid, where flags no longer matter. */
export function SelectListed({ items, selection }: { items: Selected[]; selection: Selection }): ReactElement {
  const listed = items.slice(0, DESK_LIMITS.cashoutsAtOnce);
  return (
    <SelectRow
      label={`Select these ${listed.length}`}
      note="Check each against your bank."
      onPress={() => selection.replace(listed)}
    />
  );
}
