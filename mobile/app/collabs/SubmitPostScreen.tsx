import type { FeedPost } from '@vouch/contract/api/feed';
import { REVIEW_DAYS } from '@vouch/contract/rules/collabs';
import { type ReactElement, useState } from 'react';
import { goBack, openScreen, type ScreenProps } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Capsules } from '@/components/Capsules';
import { PostExcerpt } from '@/components/collabs/PostExcerpt';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { RowSkeleton } from '@/components/Skeleton';
import { usePaged } from '@/hooks/usePaged';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { useMe } from '@/stores/session';

const KINDS = [
  { value: 'post', label: 'Posts' },
  { value: 'clip', label: 'Clips' },
] as const;

export function SubmitPostScreen({ route }: ScreenProps<'SubmitPost'>): ReactElement {
  const [kind, setKind] = useState<'post' | 'clip'>('post');
  const own = usePaged('GET /users/:id/posts', { params: { id: useMe().id }, query: { kind } });
  const submit = useWrite('POST /applications/:id/submit', { onSuccess: goBack });
  const items = own.items.filter((post) => post.kind === kind && !post.isPaid && !post.group?.isPrivate);

  async function askToSubmit({ id: postId }: FeedPost): Promise<void> {
    const isSure = await confirm({
      title: `Submit this ${kind}?`,
      message: `It is labelled as paid, and the business has ${REVIEW_DAYS} days to answer. If you delete it before approval, it earns nothing.`,
      confirmLabel: `Submit ${kind}`,
    });
    if (isSure) await submit.run({ params: { id: route.params.applicationId }, body: { postId } });
  }

  return (
    <Screen
      title="Choose what to submit"
      scroll={false}
      footer={<Button variant="grey" label={`New ${kind}`} onPress={() => openScreen('Compose', { kind })} />}
    >
      <PagedList
        list={{ ...own, items }}
        header={<Capsules label="Kind" options={KINDS} value={kind} onChange={setKind} />}
        renderItem={(post) => <PostExcerpt post={post} onPress={() => void askToSubmit(post)} />}
        skeleton={<RowSkeleton />}
        empty={
          <EmptyState
            icon="create-outline"
            title={`No ${kind} to submit`}
            text="Publish one that follows the brief, then choose it here."
          />
        }
      />
    </Screen>
  );
}
