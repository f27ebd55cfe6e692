import type { ReactElement } from 'react';
import { openScreen } from '@/app/navigation/navigate';
import { IconButton } from '@/components/IconButton';
import { useRead } from '@/hooks/useRead';

export function Bell(): ReactElement {
  const count = useRead('GET /me/activity/unread').data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? `Activity, ${count} unread` : 'Activity'}
      count={count}
      onPress={() => openScreen('Activity')}
    />
  );
}
