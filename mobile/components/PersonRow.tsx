import type { Person } from '@vouch/contract/api/accounts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PersonRowProps {
  person: Person;
  /** The second line. The handle unless given. */
  detail?: string;
  onPress?: () => void;
  /** Sits outside the pressable part, so it may be a control. */
  right?: ReactNode;
}

export function PersonRow({ person, detail, onPress, right }: PersonRowProps): ReactElement {
  const secondLine = detail ?? (person.handle && `@${person.handle}`);
  const layout = 'min-h-11 flex-1 flex-row items-center gap-2.5';
  const content = (
    <>
      <Avatar person={person} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text weight="bold" numberOfLines={1} className="shrink">
            {person.displayName}
          </Text>
          {person.isSample && <Badge label="Sample" />}
        </View>
        {!!secondLine && (
          <Text variant="meta" numberOfLines={2}>
            {secondLine}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress && person.status !== 'deleted' ? (
        <Touchable onPress={() => onPress()} className={layout}>
          {content}
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {right}
    </View>
  );
}
