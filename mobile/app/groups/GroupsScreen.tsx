import { MAX_QUERY_CHARACTERS } from '@vouch/contract/rules/search';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { GroupHeading } from '@/components/groups/GroupHeading';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { RowSkeleton } from '@/components/Skeleton';
import { useDebounced } from '@/hooks/useDebounced';
import { usePaged } from '@/hooks/usePaged';

const SCOPES = [
  { value: 'false', label: 'All groups' },
  { value: 'true', label: 'My groups' },
] as const;

export function GroupsScreen(): ReactElement {
  const [mine, setMine] = useState<'true' | 'false'>('false');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const groups = usePaged('GET /groups', { query: { mine, q } }, { keepPrevious: true });
  const create = (): void => openScreen('NewGroup');
  const whenEmpty = mine === 'true' ? 'You are in no group yet' : 'No groups yet';

  return (
    <Screen title="Groups" scroll={false} action={<IconButton icon="add" label="New group" onPress={create} />}>
      <View className="gap-2 px-3 pt-3">
        <SearchBox label="Search groups" value={typed} onChangeText={setTyped} maxLength={MAX_QUERY_CHARACTERS} />
        <Capsules label="Show" options={SCOPES} value={mine} onChange={setMine} />
      </View>
      <PagedList
        list={groups}
        skeleton={<RowSkeleton />}
        renderItem={(group) => (
          <Card onPress={() => openScreen('Group', { id: group.id })}>
            <GroupHeading group={group} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={q ? `No group matches “${q}”` : whenEmpty}
            text="Start one for your street, your trade or your team."
          >
            <Button capsule label="Create a group" onPress={create} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
