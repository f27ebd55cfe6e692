import type { Person } from '@vouch/contract/api/accounts';
import type { RankedReferrer } from '@vouch/contract/api/dashboard';
import { describeScore } from '@vouch/contract/rules/people';
import { countOf } from '@vouch/contract/rules/text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Button, MoneyButton } from '@/components/Button';
import { Group } from '@/components/Group';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';

const SHOWN_AT_FIRST = 3;

export interface RewardProps {
  onReward: (person: Person) => void;
}

export function RewardButton({ person, onReward }: { person: Person } & RewardProps): ReactElement | null {
  if (person.status === 'deleted') return null;
  return (
    <MoneyButton
      capsule
      variant="grey"
      label="Reward"
      aria-label={`Reward ${person.displayName}`}
      onPress={() => onReward(person)}
    />
  );
}

export function Referrers({ ranking, onReward }: { ranking: RankedReferrer[] } & RewardProps): ReactElement {
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  return (
    <Group title="Referrers, by conversion score">
      {ranking.slice(0, shownCount).map((referrer) => (
        <View key={referrer.id} className="gap-1 p-3">
          <PersonRow
            person={referrer}
            detail={describeScore(referrer)}
            onPress={() => openScreen('UserProfile', { id: referrer.id })}
          />
          <View className="flex-row flex-wrap items-center justify-end gap-2">
            <Badge tone="mint" label={`Score ${referrer.conversionScore}`} />
            <Text variant="meta" className="grow basis-20">
              For you: {referrer.conversionCount} of {countOf(referrer.leadCount, 'lead')} converted
            </Text>
            <RewardButton person={referrer} onReward={onReward} />
          </View>
        </View>
      ))}
      {ranking.length > shownCount && (
        <Button variant="plain" label={`Show the top ${ranking.length}`} onPress={() => setShownCount(Infinity)} />
      )}
    </Group>
  );
}
