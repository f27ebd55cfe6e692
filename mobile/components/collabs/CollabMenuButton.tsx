import type { Collaboration } from '@vouch/contract/api/collabs';
import type { ReactElement } from 'react';
import { goBack } from '@/app/navigation/navigate';
import { IconButton } from '@/components/IconButton';
import { useMoney } from '@/hooks/useConfig';
import { useMenu } from '@/hooks/useMenu';
import { useReport } from '@/hooks/useReport';
import { useShare } from '@/hooks/useShare';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';

export function CollabMenuButton({ collab, isOwn }: { collab: Collaboration; isOwn: boolean }): ReactElement {
  const { id, status, freeCoins, reservedCoins } = collab;
  const money = useMoney();
  const openMenu = useMenu();
  const share = useShare();
  const report = useReport();
  const close = useWrite('POST /collabs/:id/close');
  const remove = useWrite('DELETE /collabs/:id', {
    onSuccess() {
      toast('Deleted');
      goBack();
    },
  });
  const refund = freeCoins > 0 ? `The free budget, ${money.withWorth(freeCoins)}, comes back now. ` : '';

  async function askToClose(): Promise<void> {
    const isSure = await confirm({
      title: 'Close to new creators?',
      message: `${refund}Creators whom you accepted go on until the end date.`,
      confirmLabel: 'Close collaboration',
      isDestructive: true,
    });
    if (isSure) await close.run({ params: { id } });
  }

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete this collaboration?',
      message: `${refund}Its post disappears for everyone. This cannot be undone.`,
      confirmLabel: 'Delete collaboration',
      isDestructive: true,
    });
    if (isSure) await remove.run({ params: { id } });
  }

  const showMenu = (): void =>
    openMenu([
      { label: 'Share', icon: 'share-social-outline', onPress: () => share('collab', id) },
      isOwn && status === 'open' && { label: 'Close early', icon: 'lock-closed-outline', onPress: askToClose },
      isOwn &&
        reservedCoins === 0 && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: askToDelete },
      !isOwn && { label: 'Report', icon: 'flag-outline', isDestructive: true, onPress: () => report('post', id) },
    ]);
  return <IconButton icon="ellipsis-horizontal" label="More" onPress={showMenu} />;
}
