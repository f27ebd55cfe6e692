import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const MARKS = {
  done: { name: 'checkmark-circle', color: 'ink', spoken: 'Done' },
  current: { name: 'radio-button-on', color: 'wallet', spoken: 'Now' },
  upcoming: { name: 'ellipse-outline', color: 'faint', spoken: 'To come' },
  failed: { name: 'close-circle', color: 'danger', spoken: 'Stopped' },
} as const;

export interface TimelineStep {
  title: string;
  detail?: string;
  state: keyof typeof MARKS;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const { spoken, ...mark } = MARKS[state];
        const isLast = index === steps.length - 1;
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View accessible role="img" aria-label={spoken} className="items-center">
              <Icon {...mark} size={22} />
              {!isLast && <View className={`w-0.5 flex-1 ${state === 'done' ? 'bg-ink' : 'bg-line'}`} />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
              <Text weight="semibold" color={state === 'upcoming' ? 'muted' : 'heading'}>
                {title}
              </Text>
              {!!detail && <Text variant="small">{detail}</Text>}
            </View>
          </View>
        );
      })}
    </View>
  );
}
