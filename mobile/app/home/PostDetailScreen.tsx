import { MAX_COMMENT_CHARACTERS } from '@vouch/contract/rules/posts';
import { type ReactElement, useEffect, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/navigate';
import { isGone, NotLoaded } from '@/components/Loaded';
import { Problem } from '@/components/Notice';
import { CommentBox } from '@/components/posts/CommentBox';
import { Comments } from '@/components/posts/Comments';
import { PostCard } from '@/components/posts/PostCard';
import { Screen } from '@/components/Screen';
import { CardSkeleton } from '@/components/Skeleton';
import { useForm } from '@/hooks/useForm';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { requiredText } from '@/lib/field-rules';
import { findListedPost } from '@/lib/posts/cached-posts';
import { noteView } from '@/lib/posts/views';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const params = { id: route.params.id };
  const query = useRead('GET /posts/:id', { params });
  const post = isGone(query.error) ? undefined : (query.data ?? findListedPost(params.id));
  const input = useRef<TextInput>(null);
  const comment = useWrite('POST /posts/:id/comments', { inline: true, onSuccess: (): void => form.reset() });
  const form = useForm({ text: requiredText('Write a comment.', MAX_COMMENT_CHARACTERS) }, { write: comment });
  const send = form.submit((body) => comment.run({ params, body }));
  useEffect(() => post && noteView(post), [post]);

  const footer = (
    <>
      <Problem error={form.error} onRetry={comment.retry} />
      <CommentBox ref={input} {...form.field('text')} isBusy={comment.isBusy} onSend={send} />
    </>
  );
  return (
    <Screen
      title={post?.kind === 'ask' ? 'Comments' : 'Post'}
      scroll={false}
      hasUnsaved={form.isUnsaved}
      footer={post && footer}
    >
      {post ? (
        <Comments
          postId={post.id}
          header={
            <PostCard
              isWhole
              startsAsCollage={route.params.show === 'comments'}
              post={post}
              onComment={() => input.current?.focus()}
            />
          }
        />
      ) : (
        <View className="p-3">
          <NotLoaded query={query} skeleton={<CardSkeleton count={1} />} />
        </View>
      )}
    </Screen>
  );
}
