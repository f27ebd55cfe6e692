import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconDisc } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

interface GatePageProps {
  icon: IconName;
  title: string;
  text: string;
  children: ReactNode;
  footer: ReactNode;
}

/** A page with no way back, for an account that awaits erasure. */
export function GatePage({ icon, title, text, children, footer }: GatePageProps): ReactElement {
  return (
    <Screen white header={<View style={{ height: useSafeAreaInsets().top }} />} footer={footer}>
      <View className="grow justify-center gap-5 px-2 py-4">
        <View className="items-center gap-3">
          <IconDisc icon={icon} tone="info" size={96} />
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {text}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}
