import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/navigate';
import { EmptyState } from '@/components/EmptyState';
import { GroupPanel } from '@/components/groups/GroupPanel';
import { canRead, isMember } from '@/components/groups/membership';
import { useGroupMenu } from '@/components/groups/useGroupMenu';
import { IconButton } from '@/components/IconButton';
import { isGone, Loaded } from '@/components/Loaded';
import { PostList } from '@/components/posts/PostList';
import { Screen } from '@/components/Screen';
import { usePaged } from '@/hooks/usePaged';
import { useRead } from '@/hooks/useRead';

export function GroupScreen({ route: { params } }: ScreenProps<'Group'>): ReactElement {
  const query = useRead('GET /groups/:id', { params });
  const group = isGone(query.error) ? undefined : query.data;
  const isOpen = !!group && canRead(group);
  const posts = usePaged('GET /groups/:id/posts', { params }, { enabled: isOpen });
  const openMenu = useGroupMenu();
  const action = group && <IconButton icon="ellipsis-horizontal" label="More" onPress={() => openMenu(group)} />;

  return (
    <Screen title="Group" action={action} scroll={!isOpen} pullToRefresh>
      {isOpen ? (
        <PostList
          list={posts}
          header={<GroupPanel group={group} />}
          empty={
            <EmptyState
              icon="chatbox-outline"
              title="No posts yet"
              text={isMember(group) ? 'Write the first one.' : 'Join, and write the first one.'}
            />
          }
        />
      ) : (
        <Loaded query={query}>
          {(closed) => (
            <>
              <GroupPanel group={closed} />
              <EmptyState
                icon="lock-closed-outline"
                title={closed.membership === 'requested' ? 'Waiting for the owner' : 'This group is private'}
                text="Its posts and members show once the owner lets you in."
              />
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
