import type { KnownPerson } from '@vouch/contract/api/people';
import { describeConnection } from '@vouch/contract/rules/people';
import { MAX_QUERY_CHARACTERS } from '@vouch/contract/rules/search';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead } from '@/hooks/useRead';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { PersonRow } from './PersonRow';
import { SearchBox } from './SearchBox';
import { RowSkeleton } from './Skeleton';

interface PersonPickerProps {
  onPick: (person: KnownPerson) => void;
  /** The signed-in user is always left out. */
  excludeIds?: string[];
  label?: string;
}

/** "@maya · You follow them". */
export function describePerson(person: KnownPerson): string {
  return [`@${person.handle}`, describeConnection(person)].filter(Boolean).join(' · ');
}

/** A search box over one page of people, which starts with those whom the user follows. It fits a screen or a sheet. */
export function PersonPicker({
  onPick,
  excludeIds = [],
  label = 'Search by name or handle',
}: PersonPickerProps): ReactElement {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const people = useRead('GET /people', { query: { q } }, { keepPrevious: true });

  return (
    <View className="gap-3">
      <SearchBox label={label} value={typed} onChangeText={setTyped} maxLength={MAX_QUERY_CHARACTERS} />
      <Loaded query={people} skeleton={<RowSkeleton count={3} />}>
        {({ items }) => {
          const offered = items.filter(({ id }) => !excludeIds.includes(id));
          return offered.length === 0 ? (
            <EmptyState
              icon="people-outline"
              title={q ? `Nobody matches “${q}”` : 'Find a person'}
              text={q ? 'Check the spelling, or try their handle.' : 'Type a name or a handle.'}
            />
          ) : (
            <View className="gap-2 rounded-card bg-white p-3">
              {offered.map((person) => (
                <PersonRow
                  key={person.id}
                  person={person}
                  detail={describePerson(person)}
                  onPress={() => onPick(person)}
                />
              ))}
            </View>
          );
        }}
      </Loaded>
    </View>
  );
}
