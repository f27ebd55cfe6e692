import { MAX_QUERY_CHARACTERS } from '@vouch/contract/rules/search';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { PeopleList } from '@/components/profile/PeopleList';
import { useSuggestions } from '@/components/profile/useSuggestions';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { Text } from '@/components/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { usePaged } from '@/hooks/usePaged';

export function FollowPeopleScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const suggested = useSuggestions();
  const matching = usePaged('GET /people', { query: { q } }, { enabled: q !== '', keepPrevious: true });

  return (
    <Screen title="Follow people" scroll={false}>
      <View className="px-3 pt-3">
        <SearchBox
          label="Search by name or handle"
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_QUERY_CHARACTERS}
        />
      </View>
      <PeopleList
        list={q ? matching : suggested}
        header={
          !q &&
          suggested.items.length > 0 && (
            <Text variant="small" className="px-1">
              Suggested from your network and your interests. Their posts reach your feeds, and their reviews guide your
              searches.
            </Text>
          )
        }
        empty={
          q ? (
            <EmptyState
              icon="search-outline"
              title={`Nobody matches “${q}”`}
              text="Check the spelling, or try their handle."
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title="Nobody else to suggest"
              text="Search for someone by name, or come back when more people have joined."
            />
          )
        }
      />
    </Screen>
  );
}
