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

export interface ReferrerProps {
  person: Person;
  detail: string;
  onReward: (person: Person) => void;
}

export function ReferrerRow({ person, detail, onReward }: ReferrerProps): ReactElement {
  return (
    <PersonRow
      person={person}
      detail={detail}
      onPress={() => openScreen('UserProfile', { id: person.id })}
      right={
        person.status !== 'deleted' && (
          <MoneyButton
            capsule
            variant="grey"
            label="Reward"
            aria-label={`Reward ${person.displayName}`}
            onPress={() => onReward(person)}
          />
        )
      }
    />
  );
}

export function Referrers(props: { ranking: RankedReferrer[] } & Pick<ReferrerProps, 'onReward'>): ReactElement {
  const { ranking, onReward } = props;
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  return (
    <Group title="Referrers, by conversion score">
      {ranking.slice(0, shownCount).map((referrer) => (
        <View key={referrer.id} className="gap-2 p-3">
          <ReferrerRow
            person={referrer}
            detail={`${countOf(referrer.leadCount, 'lead')} for you · ${referrer.conversionCount} converted`}
            onReward={onReward}
          />
          <View className="flex-row items-center gap-2">
            <Badge tone="mint" label={`Score ${referrer.conversionScore}`} />
            <Text variant="meta" className="flex-1">
              {describeScore(referrer)}
            </Text>
          </View>
        </View>
      ))}
      {ranking.length > shownCount && (
        <Button variant="plain" label={`Show the top ${ranking.length}`} onPress={() => setShownCount(Infinity)} />
      )}
    </Group>
  );
}
