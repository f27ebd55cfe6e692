import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { KeyboardAwareScrollView } from '@/components/keyboard';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Wordmark } from '@/components/Wordmark';
import { sizes } from '@/constants/tokens';
import { signOut } from '@/lib/sign-out';
import { useSession } from '@/stores/session';

/** Keeps the button under a focused field above the keyboard too. */
const FIELD_CLEARANCE = 120;

interface BlackPageProps {
  title: string;
  progress?: { step: number; steps: number };
  onBack?: () => void;
  children: ReactNode;
}

function Progress({ step, steps }: { step: number; steps: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`Step ${step} of ${steps}`} className="flex-row gap-1.5 pt-1">
      {Array.from({ length: steps }, (_, index) => (
        <View key={index} className={`h-1 flex-1 rounded-full ${index < step ? 'bg-ink' : 'bg-line'}`} />
      ))}
    </View>
  );
}

/** The wordmark on black, over a white card whose contents each step replaces. */
export function BlackPage({ title, progress, onBack, children }: BlackPageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isSignedIn = useSession((session) => !!session.me);

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <View className="flex-1 bg-ink" style={{ paddingTop: top }}>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, padding: sizes.gutter, paddingBottom: bottom + sizes.gutter }}
      >
        <View className="w-full max-w-md grow self-center">
          {isSignedIn && (
            <Touchable onPress={signOut} className="min-h-11 justify-center self-end px-2">
              <Text variant="small" weight="semibold" color="line">
                Sign out
              </Text>
            </Touchable>
          )}
          <View className="grow items-center justify-center gap-1 py-6">
            <Wordmark large />
            <Text color="line" className="text-center">
              Ask your people. Reward who helps.
            </Text>
          </View>
          <View className="gap-4 rounded-card bg-white p-4">
            {progress && <Progress {...progress} />}
            <View className={`min-h-11 flex-row items-center ${onBack ? '-ml-3' : ''} -mb-2`}>
              {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
            </View>
            {children}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
