import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useLater } from '@/app/useLater';
import { Banners } from '@/components/frame/Banners';
import { SheetProvider } from '@/components/frame/NativeRoot';
import { colors } from '@/constants/tokens';
import { useRead } from '@/hooks/useRead';
import { dismissDialog } from '@/stores/dialog';
import { setMe, useSession } from '@/stores/session';
import { dismissToast } from '@/stores/toast';
import { AnyScreen } from './AnyScreen';
import { linking } from './linking';
import { MemberNavigator } from './MemberNavigator';
import { navigationRef } from './navigate';
import type { GateName } from './routes';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.ink,
    background: colors.page,
    text: colors.heading,
    border: colors.line,
  },
};

/** The one screen that stands between this person and the app, if any does. */
function useGate(): GateName | undefined {
  return useSession(({ me, deletionReceipt }) => {
    if (!me) return deletionReceipt ? 'DeletionReceipt' : 'SignIn';
    if (me.status === 'deleted') return 'RestoreAccount';
    // A frozen account cannot save the steps, and must still reach its data and deletion.
    return me.onboarded || me.status === 'frozen' ? undefined : 'Onboarding';
  });
}

/** Lives as long as one sign-in. It keeps the user fresh, and leaves no question or Retry behind for the next. */
function SignedIn(): null {
  const { data } = useRead('GET /me');
  useEffect(() => void (data && setMe(data)), [data]);
  useEffect(
    () => () => {
      dismissDialog();
      dismissToast();
    },
    [],
  );
  return null;
}

function Background(): ReactElement | undefined {
  const { parts } = useLater();
  return parts && <parts.Background />;
}

export function RootNavigator(): ReactElement {
  const gate = useGate();
  const accountId = useSession((session) => session.me?.id);
  return (
    <Banners isOnBlack={gate === 'SignIn' || gate === 'Onboarding'}>
      {accountId && <SignedIn key={accountId} />}
      {/* A gate has no linking, so an opened link waits untouched until the member's navigator mounts. */}
      <NavigationContainer
        key={gate ?? `member ${accountId}`}
        ref={navigationRef}
        theme={theme}
        linking={gate ? undefined : linking}
        documentTitle={{ formatter: () => 'Vouch' }}
      >
        <SheetProvider>
          {gate ? (
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name={gate} component={AnyScreen} />
            </Stack.Navigator>
          ) : (
            <>
              <MemberNavigator />
              <Background />
            </>
          )}
        </SheetProvider>
      </NavigationContainer>
    </Banners>
  );
}
