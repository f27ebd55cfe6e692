import type { Group } from '@vouch/contract/api/groups';
import { goBack } from '@/app/navigation/navigate';
import { useMenu } from '@/hooks/useMenu';
import { useReport } from '@/hooks/useReport';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/stores/dialog';
import { toast } from '@/stores/toast';
import { isMember } from './membership';

function describeLeaving({ membership, memberCount, isPrivate }: Group): string {
  if (memberCount === 1) return 'You are its last member, so the group is removed and its posts are hidden for good.';
  if (membership === 'owner') return 'Its longest-standing member becomes the owner. Your posts stay in the group.';
  return `Your posts stay in the group. ${isPrivate ? 'To come back, you have to ask its owner.' : 'You can join again.'}`;
}

export function useGroupMenu(): (group: Group) => void {
  const openMenu = useMenu();
  const report = useReport();
  const leave = useWrite('POST /groups/:id/leave', {
    onSuccess: () => {
      goBack();
      toast('You left the group.');
    },
  });

  async function askToLeave(group: Group): Promise<void> {
    const question = {
      title: `Leave ${group.name}?`,
      message: describeLeaving(group),
      confirmLabel: 'Leave',
      isDestructive: true,
    };
    if (await confirm(question)) await leave.run({ params: { id: group.id } });
  }

  return (group) =>
    openMenu([
      group.membership !== 'owner' && {
        label: 'Report',
        icon: 'flag-outline',
        onPress: () => report('group', group.id),
      },
      isMember(group) && {
        label: 'Leave group',
        icon: 'exit-outline',
        isDestructive: true,
        onPress: () => askToLeave(group),
      },
    ]);
}
