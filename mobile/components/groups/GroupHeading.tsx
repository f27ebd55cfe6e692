import type { Group } from '@vouch/contract/api/groups';
import { MAX_REQUESTS_COUNTED } from '@vouch/contract/rules/groups';
import { countOf } from '@vouch/contract/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, IconDisc } from '@/components/Badge';
import { Text } from '@/components/Text';

const MEMBERSHIP_LABELS = { owner: 'Owner', member: 'Member', requested: 'Asked to join', none: '' };

export function describeRequests({ requestCount }: Group): string {
  return `${requestCount >= MAX_REQUESTS_COUNTED ? 'At least ' : ''}${countOf(requestCount, 'request')} to join`;
}

/** A group's name, kind, size and description. `isWhole` is for its own screen, where nothing is cut. */
export function GroupHeading({ group, isWhole }: { group: Group; isWhole?: boolean }): ReactElement {
  const membership = MEMBERSHIP_LABELS[group.membership];
  const numberOfLines = isWhole ? undefined : 2;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconDisc
          size={48}
          icon={group.isPrivate ? 'lock-closed-outline' : 'people-outline'}
          tone={membership ? 'black' : 'neutral'}
        />
        <View className="flex-1">
          <Text variant={isWhole ? 'title' : 'heading'} weight="bold" numberOfLines={numberOfLines}>
            {group.name}
          </Text>
          <Text variant="meta">
            {[group.isPrivate ? 'Private' : 'Public', countOf(group.memberCount, 'member'), membership]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
      </View>
      {!!group.description && <Text numberOfLines={numberOfLines}>{group.description}</Text>}
      {!isWhole && group.requestCount > 0 && <Badge tone="info" label={describeRequests(group)} />}
    </>
  );
}
