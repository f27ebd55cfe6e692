import type { FeedPost } from '@vouch/contract/api/feed';
import { goBack, navigationRef, openScreen } from '@/app/navigation/navigate';
import { useMenu } from '@/hooks/useMenu';
import { useReport } from '@/hooks/useReport';
import { useShare } from '@/hooks/useShare';
import { useAction } from '@/hooks/useWrite';
import { call } from '@/lib/api/client';
import { confirm } from '@/stores/dialog';
import { useMe } from '@/stores/session';
import { toast } from '@/stores/toast';

const NOUNS = { post: 'post', clip: 'clip', ask: 'Ask', collab: 'collaboration' };

function describeDeletion({ ask }: FeedPost): string {
  if (ask?.status !== 'open') return 'It disappears for everyone, with its comments. This cannot be undone.';
  return `It closes without a winner${ask.rewardCoins > 0 ? ', and the reward comes back to your wallet' : ''}. This cannot be undone.`;
}

/** A card's menu, and its way to share, which a private group's post does not have. */
export function usePostMenu(post: FeedPost): { openMenu: () => void; share?: () => void } {
  const { id, kind, author, group } = post;
  const noun = NOUNS[kind];
  const isMine = author?.id === useMe().id;
  // What ending these means for other people, and for the pay record, is told on their own screens.
  const managedOn =
    kind === 'collab' ? 'Collab' : post.ask?.status === 'open' && post.ask.referralCount > 0 && 'AskDetail';
  const showMenu = useMenu();
  const report = useReport();
  const shareItem = useShare();
  const share = group?.isPrivate ? undefined : (): void => shareItem(kind === 'clip' ? 'post' : kind, id);
  const remove = useAction(
    (doomed: FeedPost) =>
      call(doomed.kind === 'ask' ? 'DELETE /asks/:id' : 'DELETE /posts/:id', { params: { id: doomed.id } }),
    {
      onSuccess() {
        toast('Deleted');
        if (navigationRef.getCurrentRoute()?.name === 'PostDetail') goBack();
      },
    },
  );

  async function askToDelete(): Promise<void> {
    const question = { title: `Delete this ${noun}?`, message: describeDeletion(post), confirmLabel: `Delete ${noun}` };
    if (await confirm({ ...question, isDestructive: true })) await remove.run(post);
  }

  function openMenu(): void {
    showMenu([
      share && { label: 'Share', icon: 'paper-plane-outline', onPress: share },
      group && {
        label: 'Open the group',
        icon: 'people-outline',
        onPress: () => openScreen('Group', { id: group.id }),
      },
      !author && { label: 'Change my interests', icon: 'options-outline', onPress: () => openScreen('Interests') },
      author &&
        !isMine && {
          label: 'Report',
          icon: 'flag-outline',
          isDestructive: true,
          onPress: () => report(kind === 'ask' ? 'ask' : 'post', id),
        },
      isMine &&
        managedOn && { label: 'Manage', icon: 'settings-outline', onPress: () => openScreen(managedOn, { id }) },
      isMine &&
        !managedOn && {
          label: `Delete ${noun}`,
          icon: 'trash-outline',
          isDestructive: true,
          onPress: askToDelete,
        },
    ]);
  }

  return { openMenu, share };
}
