import { MAX_QUERY_CHARACTERS, SEARCH_TYPES, type SearchType } from '@vouch/contract/rules/search';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { LIST_DISMISSES_KEYBOARD } from '@/components/keyboard';
import { Screen } from '@/components/Screen';
import { Results } from '@/components/search/Results';
import { SearchBox } from '@/components/SearchBox';
import { useDebounced } from '@/hooks/useDebounced';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...SEARCH_TYPES.map((value) => ({ value, label: value.charAt(0).toUpperCase() + value.slice(1) })),
];

function Invitation(): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode={LIST_DISMISSES_KEYBOARD}>
      <EmptyState
        icon="search-outline"
        title="Find what your network trusts"
        text="Results come first when people you follow, or people they follow, have reviewed or liked them."
      >
        <Button capsule label="Follow people" onPress={() => openScreen('FollowPeople')} />
        <Button capsule variant="outline" label="Browse groups" onPress={() => openScreen('Groups')} />
      </EmptyState>
    </ScrollView>
  );
}

export function SearchScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [type, setType] = useState<SearchType>();
  const q = useDebounced(typed.trim());

  return (
    <Screen title="Search" scroll={false}>
      <View className="gap-1 px-3 pt-3">
        <SearchBox
          label="A name, a service, a product"
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_QUERY_CHARACTERS}
        />
        <ChoiceChips scroll label="Filter" options={FILTERS} value={type} onChange={setType} />
      </View>
      {q === '' ? <Invitation /> : <Results key={type} q={q} type={type} onWiden={() => setType(undefined)} />}
    </Screen>
  );
}
