import type { Comment } from '@vouch/contract/api/posts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { openScreen } from '@/app/navigation/navigate';
import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { RowSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePaged } from '@/hooks/usePaged';
import { useReport } from '@/hooks/useReport';
import { useWrite } from '@/hooks/useWrite';
import { formatAge } from '@/lib/dates';
import { confirm } from '@/stores/dialog';
import { useMe } from '@/stores/session';

function CommentRow({ comment: { id, author, text, createdAt } }: { comment: Comment }): ReactElement {
  const isMine = author.id === useMe().id;
  const report = useReport();
  const remove = useWrite('DELETE /comments/:id');
  async function askToDelete(): Promise<void> {
    const question = { title: 'Delete this comment?', confirmLabel: 'Delete comment', isDestructive: true };
    if (await confirm(question)) await remove.run({ params: { id } });
  }
  return (
    <View className="flex-row items-start rounded-card bg-white p-1">
      <Touchable
        role="link"
        aria-label={`${author.displayName}’s profile`}
        onPress={() => openScreen('UserProfile', { id: author.id })}
        className="h-12 w-12 items-center justify-center"
      >
        <Avatar person={author} size={32} />
      </Touchable>
      <View className="flex-1 py-1.5">
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="small" weight="bold" color="heading" numberOfLines={1} className="shrink">
            {author.displayName}
          </Text>
          <Text variant="meta" className="shrink-0">
            {formatAge(createdAt)}
          </Text>
        </View>
        <Text selectable>{text}</Text>
      </View>
      <IconButton
        icon={isMine ? 'trash-outline' : 'flag-outline'}
        label={isMine ? 'Delete your comment' : `Report ${author.displayName}’s comment`}
        size={18}
        color="muted"
        onPress={isMine ? askToDelete : () => report('comment', id)}
      />
    </View>
  );
}

/** A post's comments, newest first, under a header that scrolls with them. */
export function Comments({ postId, header }: { postId: string; header: ReactNode }): ReactElement {
  const list = usePaged('GET /posts/:id/comments', { params: { id: postId } });
  return (
    <PagedList
      list={list}
      header={header}
      gap={6}
      skeleton={<RowSkeleton count={2} />}
      renderItem={(comment) => <CommentRow comment={comment} />}
      empty={<EmptyState icon="chatbubbles-outline" title="No comments yet" text="Write the first one below." />}
    />
  );
}
