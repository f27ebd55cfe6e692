import type { CashoutState } from '@vouch/contract/rules/cashouts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, MoneyButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useConfig';
import { useShowsTables } from './DeskList';
import { type Decision, useDecideCashouts } from './useDecideCashouts';
import type { Selection } from './useSelection';

const LABELS: Record<Decision, string> = {
  approve: 'Approve',
  reject: 'Reject',
  paid: 'Mark paid',
  bounced: 'Bounced',
  'already-paid': 'Already paid',
};

interface DecisionBarProps {
  state: CashoutState;
  isPaused: boolean;
  selection: Selection;
}

export function DecisionBar({ state, isPaused, selection }: DecisionBarProps): ReactElement {
  const money = useMoney();
  const isWide = useShowsTables();
  const { decide, isBusy } = useDecideCashouts(selection);
  const decisions = (
    {
      requested: ['reject', isPaused ? 'already-paid' : 'approve'],
      approved: ['bounced', 'paid'],
      paid: ['bounced'],
      rejected: [],
    } satisfies Record<CashoutState, Decision[]>
  )[state];
  return (
    <View className={isWide ? 'flex-row items-center justify-between gap-4' : '-mt-2 gap-1'}>
      <View className="flex-row items-center justify-between">
        <Text weight="semibold" aria-live="polite" className="shrink">
          {selection.items.length} selected · {money.worth(selection.totalCoins)}
        </Text>
        <Button capsule variant="plain" label="Clear" aria-label="Clear the selection" onPress={selection.clear} />
      </View>
      <View className={`flex-row gap-2 ${isWide ? 'w-96' : ''}`}>
        {decisions.map((decision, place) => (
          <MoneyButton
            key={decision}
            label={LABELS[decision]}
            variant={place === 0 ? 'grey' : 'black'}
            className="flex-1"
            disabled={isBusy}
            isBusy={isBusy && place === decisions.length - 1}
            onPress={() => decide(decision)}
          />
        ))}
      </View>
    </View>
  );
}
