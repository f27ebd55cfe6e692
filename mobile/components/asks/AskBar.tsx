import type { Ask } from '@vouch/contract/api/asks';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { ExtendSheet } from './ExtendSheet';
import { RaiseSheet } from './RaiseSheet';
import { ReferSheet } from './ReferSheet';

const SHEETS = { refer: ReferSheet, raise: RaiseSheet, extend: ExtendSheet };

/** The fixed bar of an open Ask, and the sheets that it opens. */
export function AskBar({ ask }: { ask: Ask }): ReactElement {
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  return (
    <View className="flex-row flex-wrap gap-2">
      {ask.actions.includes('refer') ? (
        <Button
          className="grow"
          icon="person-add-outline"
          label={ask.referrals.length > 0 ? 'Refer someone else' : 'Refer someone'}
          onPress={() => setSheet('refer')}
        />
      ) : (
        <>
          <Button variant="grey" label="Raise" aria-label="Raise the reward" onPress={() => setSheet('raise')} />
          <Button variant="grey" label="Extend" onPress={() => setSheet('extend')} />
          <Button className="grow" label="Close Ask" onPress={() => openScreen('CloseAsk', { id: ask.id })} />
        </>
      )}
      {OpenSheet && <OpenSheet ask={ask} onClose={() => setSheet(undefined)} />}
    </View>
  );
}
