import type { User } from '@vouch/contract/api/accounts';
import { FEED_NAMES } from '@vouch/contract/rules/topics';
import type { ReactElement } from 'react';
import { Group, Row } from '@/components/Group';

export function InterestsCard({ user, onPress }: { user: User; onPress?: () => void }): ReactElement {
  return (
    <Group>
      <Row
        icon="happy-outline"
        label={`${FEED_NAMES.social} interests`}
        detail={user.interestsSocial.join(', ')}
        onPress={onPress}
      />
      <Row
        icon="briefcase-outline"
        label={`${FEED_NAMES.pro} interests`}
        detail={user.interestsPro.join(', ')}
        onPress={onPress}
      />
    </Group>
  );
}
