import { type ReactElement, useState } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { type Choice, ChoiceChips } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/PersonRow';
import { Screen } from '@/components/Screen';
import { SearchBox } from '@/components/SearchBox';
import { RowSkeleton } from '@/components/Skeleton';
import { useDebounced } from '@/hooks/useDebounced';
import { usePaged } from '@/hooks/usePaged';

type Filter = 'frozen' | 'business' | undefined;

const FILTERS: Choice<Filter>[] = [
  { value: undefined, label: 'Everyone' },
  { value: 'frozen', label: 'Frozen' },
  { value: 'business', label: 'Businesses' },
];

export function AdminUsersScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const [only, setOnly] = useState<Filter>();
  const users = usePaged(
    'GET /admin/users',
    { query: { q: useDebounced(typed.trim()), only } },
    { keepPrevious: true },
  );
  return (
    <Screen title="Users" scroll={false}>
      <PagedList
        list={users}
        skeleton={<RowSkeleton />}
        header={
          <>
            <SearchBox label="Name, handle, contact or id" maxLength={300} value={typed} onChangeText={setTyped} />
            <ChoiceChips scroll label="Show" options={FILTERS} value={only} onChange={setOnly} />
          </>
        }
        renderItem={(user) => (
          <Card onPress={() => openScreen('AdminUser', { id: user.id })}>
            <PersonRow
              person={{ ...user, displayName: user.displayName || 'No name yet' }}
              detail={[user.handle && `@${user.handle}`, user.contact].filter(Boolean).join(' · ')}
              right={user.frozenReason !== null && <Badge tone="info" icon="snow-outline" label="Frozen" />}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody found"
            text="Try the start of a name, a whole contact, or a cashout’s id."
          />
        }
      />
    </Screen>
  );
}
