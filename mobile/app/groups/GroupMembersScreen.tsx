import type { GroupMember } from '@vouch/contract/api/groups';
import type { ReactElement } from 'react';
import { openScreen, type ScreenProps } from '@/app/navigation/navigate';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/PersonRow';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';

export function GroupMembersScreen({ route: { params } }: ScreenProps<'GroupMembers'>): ReactElement {
  const isOwner = useRead('GET /groups/:id', { params }).data?.membership === 'owner';
  const remove = useWrite('DELETE /groups/:id/members/:userId');

  async function askToRemove({ userId, user }: GroupMember): Promise<void> {
    const message = 'Their posts stay in the group. To keep them from coming back, block them too.';
    if (await confirm({ title: `Remove ${user.displayName}?`, message, confirmLabel: 'Remove', isDestructive: true })) {
      await remove.run({ params: { id: params.id, userId } });
    }
  }

  return (
    <Screen title="Members" scroll={false}>
      <PagedList
        list={usePaged('GET /groups/:id/members', { params })}
        skeleton={<RowSkeleton />}
        renderItem={(member) => (
          <Card>
            <PersonRow
              person={member.user}
              onPress={() => openScreen('UserProfile', { id: member.userId })}
              right={
                member.role === 'owner' ? (
                  <Badge label="Owner" />
                ) : (
                  isOwner && (
                    <IconButton
                      icon="person-remove-outline"
                      size={20}
                      label={`Remove ${member.user.displayName}`}
                      onPress={() => askToRemove(member)}
                    />
                  )
                )
              }
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="No members to show"
            text="People are hidden from you after a block."
          />
        }
      />
    </Screen>
  );
}
