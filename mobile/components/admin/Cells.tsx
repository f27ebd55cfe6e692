import type { Person } from '@vouch/contract/api/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { PersonRow } from '@/components/PersonRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMoney } from '@/hooks/useConfig';

/** Opens the account at the desk, also a deleted one, which `PersonRow` alone would not. */
export function AccountLink({ person, detail }: { person: Person; detail?: string }): ReactElement {
  return (
    <Touchable onPress={() => openScreen('AdminUser', { id: person.id })}>
      <PersonRow person={person} detail={detail} />
    </Touchable>
  );
}

/** The operator thinks in money, so the worth comes first. */
export function Sum({ coins }: { coins: number }): ReactElement {
  const money = useMoney();
  return (
    <View className="items-end">
      <Text variant="heading" weight="bold">
        {money.worth(coins)}
      </Text>
      <Text variant="meta">{money.coins(coins)}</Text>
    </View>
  );
}

/** The first line of a request card: who, and how much. */
export function Request({ coins, ...link }: { person: Person; detail?: string; coins: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <AccountLink {...link} />
      </View>
      <Sum coins={coins} />
    </View>
  );
}

export function TwoLines({ first, second }: { first: string; second?: string }): ReactElement {
  return (
    <View>
      <Text selectable variant="small" color="heading">
        {first}
      </Text>
      {!!second && <Text variant="meta">{second}</Text>}
    </View>
  );
}
