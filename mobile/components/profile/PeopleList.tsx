import type { KnownPerson } from '@vouch/contract/api/people';
import type { ComponentProps, ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { describePerson } from '@/components/PersonPicker';
import { PersonRow } from '@/components/PersonRow';
import { RowSkeleton } from '@/components/Skeleton';
import { useMe } from '@/stores/session';
import { FollowButton } from './FollowButton';

/** People, each with a Follow button. */
export function PeopleList(props: Omit<ComponentProps<typeof PagedList<KnownPerson>>, 'renderItem'>): ReactElement {
  const myId = useMe().id;
  return (
    <PagedList
      {...props}
      skeleton={<RowSkeleton />}
      renderItem={(person) => (
        <Card>
          <PersonRow
            person={person}
            detail={describePerson(person)}
            onPress={() => openScreen('UserProfile', { id: person.id })}
            right={person.id !== myId && <FollowButton key={person.id} person={person} />}
          />
        </Card>
      )}
    />
  );
}
