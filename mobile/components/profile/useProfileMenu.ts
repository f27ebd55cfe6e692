import type { Person } from '@vouch/contract/api/accounts';
import { goBack } from '@/app/navigation/navigate';
import { useMenu } from '@/hooks/useMenu';
import { useReport } from '@/hooks/useReport';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';

/** Report and Block, for someone else's profile. */
export function useProfileMenu(): (person: Person) => void {
  const openMenu = useMenu();
  const report = useReport();
  const block = useWrite('PUT /users/:id/block', {
    onSuccess: () => {
      goBack();
      toast('Blocked. You can undo it in Settings.');
    },
  });

  async function askToBlock({ id, displayName }: Person): Promise<void> {
    const isConfirmed = await confirm({
      title: `Block ${displayName}?`,
      message:
        'You stop following each other, and neither sees the other’s profile, posts or listings. They are not told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) await block.run({ params: { id } });
  }

  return (person) =>
    openMenu([
      { label: 'Report', icon: 'flag-outline', onPress: () => report('user', person.id) },
      { label: 'Block', icon: 'ban-outline', isDestructive: true, onPress: () => askToBlock(person) },
    ]);
}
