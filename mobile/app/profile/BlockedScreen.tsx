import type { Person } from '@vouch/contract/api/accounts';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/PersonRow';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { usePaged } from '@/hooks/usePaged';
import { useWrite } from '@/hooks/useWrite';

function BlockedPerson({ person }: { person: Person }): ReactElement {
  const unblock = useWrite('DELETE /users/:id/block');
  return (
    <Card>
      <PersonRow
        person={person}
        right={
          <Button
            capsule
            variant="grey"
            label="Unblock"
            aria-label={`Unblock ${person.displayName}`}
            isBusy={unblock.isBusy}
            onPress={() => unblock.run({ params: { id: person.id } })}
          />
        }
      />
    </Card>
  );
}

export function BlockedScreen(): ReactElement {
  return (
    <Screen title="Blocked people" scroll={false}>
      <PagedList
        list={usePaged('GET /me/blocks')}
        skeleton={<RowSkeleton />}
        renderItem={(person) => <BlockedPerson key={person.id} person={person} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="You have blocked nobody"
            text="To block someone, open the menu on their profile."
          />
        }
      />
    </Screen>
  );
}
