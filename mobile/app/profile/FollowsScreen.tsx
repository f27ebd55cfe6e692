import type { ReactElement } from 'react';
import { openScreen, type ScreenProps } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PeopleList } from '@/components/profile/PeopleList';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';

const SIDES = {
  Followers: { call: 'GET /users/:id/followers', whenEmpty: 'No followers yet' },
  Following: { call: 'GET /users/:id/following', whenEmpty: 'Following nobody yet' },
} as const;

export function FollowsScreen({ route: { name, params } }: ScreenProps<keyof typeof SIDES>): ReactElement {
  const people = usePaged(SIDES[name].call, { params });
  return (
    <Screen title={name} scroll={false}>
      <PeopleList
        list={people}
        empty={
          <EmptyState
            icon="people-outline"
            title={SIDES[name].whenEmpty}
            text="Follows shape the feeds and the order of search results."
          >
            <Button capsule label="Follow people" onPress={() => openScreen('FollowPeople')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
