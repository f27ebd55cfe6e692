import type { GroupRequest } from '@vouch/contract/api/groups';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PersonRow } from '@/components/PersonRow';
import { useWrite } from '@/hooks/useWrite';
import { formatAge } from '@/lib/dates';

export function JoinRequest({
  request: { groupId, userId, user, createdAt },
}: {
  request: GroupRequest;
}): ReactElement {
  const answers = [
    { label: 'Approve', variant: 'black', write: useWrite('POST /groups/:id/requests/:userId/approve') },
    { label: 'Decline', variant: 'grey', write: useWrite('POST /groups/:id/requests/:userId/decline') },
  ] as const;
  return (
    <Card>
      <PersonRow
        person={user}
        detail={`@${user.handle} · ${formatAge(createdAt)}`}
        onPress={() => openScreen('UserProfile', { id: userId })}
      />
      <View className="flex-row gap-2">
        {answers.map(({ label, variant, write }) => (
          <Button
            key={label}
            capsule
            variant={variant}
            label={label}
            aria-label={`${label} ${user.displayName}`}
            className="flex-1"
            isBusy={write.isBusy}
            disabled={answers.some((answer) => answer.write.isBusy)}
            onPress={() => write.run({ params: { id: groupId, userId } })}
          />
        ))}
      </View>
    </Card>
  );
}
