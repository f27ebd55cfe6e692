import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** The buttons that fill it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <Icon name={icon} size={48} color="faint" />
      <Text role="heading" variant="heading" weight="bold" className="mt-1 max-w-full text-center">
        {title}
      </Text>
      {!!text && (
        <Text color="muted" className="max-w-xs text-center">
          {text}
        </Text>
      )}
      {!!children && <View className="mt-2 flex-row flex-wrap justify-center gap-2">{children}</View>}
    </View>
  );
}
