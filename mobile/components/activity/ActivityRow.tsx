import type { InboxItem } from '@vouch/contract/api/activity';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconDisc } from '@/components/Badge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAge } from '@/lib/dates';
import { SUBJECTS } from './subjects';

export function ActivityRow({ item, isNew }: { item: InboxItem; isNew: boolean }): ReactElement {
  const { icon, tone, open } = SUBJECTS[item.subjectType];
  const age = formatAge(item.createdAt);
  return (
    <Touchable
      aria-label={`${isNew ? 'New: ' : ''}${item.text} ${item.quote ? `“${item.quote}” ` : ''}${age}`}
      onPress={() => open(item.subjectId)}
      className="flex-row gap-3 rounded-card bg-white p-3"
    >
      {item.actor && item.actor.status !== 'deleted' ? (
        <Avatar person={item.actor} />
      ) : (
        <IconDisc icon={icon} tone={tone} />
      )}
      <View className="flex-1 gap-0.5">
        <Text>{item.text}</Text>
        {!!item.quote && (
          <Text variant="small" numberOfLines={1}>
            “{item.quote}”
          </Text>
        )}
        <Text variant="meta">{age}</Text>
      </View>
      {isNew && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-link" />}
    </Touchable>
  );
}
