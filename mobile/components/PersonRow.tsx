import type { Person } from '@vouch/contract/api/accounts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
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
  const about = detail ?? (person.handle && `@${person.handle}`);
  const secondLine = [about, person.isSample && 'Sample'].filter(Boolean).join(' · ');
  // What is on the right moves to a line of its own, rather than squeeze the name.
  const layout = 'min-h-11 shrink grow basis-40 flex-row items-center gap-2.5';
  const content = (
    <>
      <Avatar person={person} />
      <View className="flex-1">
        <Text weight="bold" numberOfLines={1}>
          {person.displayName}
        </Text>
        {!!secondLine && (
          <Text variant="meta" numberOfLines={2}>
            {secondLine}
          </Text>
        )}
      </View>
    </>
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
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
