import type { Group } from '@vouch/contract/api/groups';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useWrite } from '@/hooks/useWrite';
import { describeRequests, GroupHeading } from './GroupHeading';
import { canRead, isMember } from './membership';

/** The top of a group's screen, with what the viewer can do next. */
export function GroupPanel({ group }: { group: Group }): ReactElement {
  const params = { id: group.id };
  const join = useWrite('POST /groups/:id/join');
  const withdraw = useWrite('POST /groups/:id/leave');
  const capsule = { capsule: true, className: 'flex-1' };
  return (
    <Card>
      <GroupHeading isWhole group={group} />
      <View className="flex-row gap-2">
        {isMember(group) && (
          <Button
            {...capsule}
            label="New post"
            onPress={() => openScreen('Compose', { kind: 'group', groupId: group.id })}
          />
        )}
        {group.membership === 'none' && (
          <Button
            {...capsule}
            label={group.isPrivate ? 'Ask to join' : 'Join'}
            isBusy={join.isBusy}
            onPress={() => join.run({ params })}
          />
        )}
        {group.membership === 'requested' && (
          <Button
            {...capsule}
            variant="grey"
            label="Withdraw request"
            isBusy={withdraw.isBusy}
            onPress={() => withdraw.run({ params })}
          />
        )}
        {canRead(group) && (
          <Button {...capsule} variant="outline" label="Members" onPress={() => openScreen('GroupMembers', params)} />
        )}
      </View>
      {group.requestCount > 0 && (
        <Button
          capsule
          variant="grey"
          icon="person-add-outline"
          label={describeRequests(group)}
          onPress={() => openScreen('GroupRequests', params)}
        />
      )}
    </Card>
  );
}
