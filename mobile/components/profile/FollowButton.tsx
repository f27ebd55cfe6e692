import type { KnownPerson } from '@vouch/contract/api/people';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useWrite } from '@/hooks/useWrite';

export function FollowButton({ person, className }: { person: KnownPerson; className?: string }): ReactElement {
  const follow = useWrite('PUT /users/:id/follow');
  const unfollow = useWrite('DELETE /users/:id/follow');
  const { id, isFollowed, displayName } = person;
  const label = isFollowed ? 'Following' : 'Follow';
  return (
    <Button
      capsule
      variant={isFollowed ? 'outline' : 'black'}
      label={label}
      aria-label={`${label} ${displayName}`}
      className={className}
      isBusy={follow.isBusy || unfollow.isBusy}
      onPress={() => (isFollowed ? unfollow : follow).run({ params: { id } })}
    />
  );
}
