import type { Ask } from '@vouch/contract/api/asks';
import type { ReactElement } from 'react';
import { goBack, openScreen } from '@/app/navigation/navigate';
import { IconButton } from '@/components/IconButton';
import { useMenu } from '@/hooks/useMenu';
import { useReport } from '@/hooks/useReport';
import { useShare } from '@/hooks/useShare';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { useMe } from '@/stores/session';
import { toast } from '@/stores/toast';
import { explainUnpaidEnd } from './ask-words';

export function AskMenuButton({ ask }: { ask: Ask }): ReactElement {
  const { id } = ask;
  const isOwner = useMe().id === ask.ownerId;
  const showMenu = useMenu();
  const share = useShare();
  const report = useReport();
  const remove = useWrite('DELETE /asks/:id', {
    onSuccess() {
      toast('Deleted');
      goBack();
    },
  });

  async function askToDelete(): Promise<void> {
    const message = `It disappears for everyone. ${ask.status === 'open' ? explainUnpaidEnd(ask) : 'This cannot be undone.'}`;
    if (await confirm({ title: 'Delete this Ask?', message, confirmLabel: 'Delete Ask', isDestructive: true }))
      await remove.run({ params: { id } });
  }

  function openMenu(): void {
    showMenu([
      { label: 'Share', icon: 'paper-plane-outline', onPress: () => share('ask', id) },
      ask.actions.includes('edit') && {
        label: 'Edit',
        icon: 'create-outline',
        onPress: () => openScreen('EditAsk', { id }),
      },
      isOwner
        ? { label: 'Delete Ask', icon: 'trash-outline', isDestructive: true, onPress: askToDelete }
        : { label: 'Report', icon: 'flag-outline', isDestructive: true, onPress: () => report('ask', id) },
    ]);
  }

  return <IconButton icon="ellipsis-horizontal" label="More options" onPress={openMenu} />;
}
