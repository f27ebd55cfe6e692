import type { Ask } from '@vouch/contract/api/asks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { ExtendSheet } from './ExtendSheet';
import { RaiseSheet } from './RaiseSheet';
import { ReferSheet } from './ReferSheet';

export const ASK_SHEETS = { refer: ReferSheet, raise: RaiseSheet, extend: ExtendSheet };
export type AskSheetName = keyof typeof ASK_SHEETS;

/** The fixed bar of an open Ask. */
export function AskBar({ ask, onOpen }: { ask: Ask; onOpen: (sheet: AskSheetName) => void }): ReactElement {
  if (ask.actions.includes('refer')) {
    const label = ask.referrals.length > 0 ? 'Refer someone else' : 'Refer someone';
    return <Button icon="person-add-outline" label={label} onPress={() => onOpen('refer')} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="grey" label="Raise" aria-label="Raise the reward" onPress={() => onOpen('raise')} />
      <Button variant="grey" label="Extend" onPress={() => onOpen('extend')} />
      <Button
        className="grow"
        variant={ask.actions.includes('award') ? 'black' : 'grey'}
        label="Close Ask"
        onPress={() => openScreen('CloseAsk', { id: ask.id })}
      />
    </View>
  );
}
