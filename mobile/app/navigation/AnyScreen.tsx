import { type ComponentType, createElement, type ReactElement } from 'react';
import { View } from 'react-native';
import { HomeScreen } from '@/app/home/HomeScreen';
import { useLater } from '@/app/useLater';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Splash } from '@/components/frame/Splash';
import { useIsOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';

const FIRST_SCREENS = { Home: () => HomeScreen };

/** Only a browser shows this. A reload also helps when the server has moved on to a newer build. */
function NotFetched({ hasFailed }: { hasFailed?: boolean }): ReactElement | null {
  const isOnline = useIsOnline();
  const isSignedIn = useSession((session) => !!session.me);
  if (!hasFailed) return isSignedIn ? null : <Splash />;
  return (
    <View className="flex-1 justify-center">
      <EmptyState icon="cloud-offline-outline" title="This did not load" text="Check your connection.">
        <Button capsule icon="refresh" label="Reload" disabled={!isOnline} onPress={() => location.reload()} />
      </EmptyState>
    </View>
  );
}

/** Shows the component that is registered under the route's name. */
export function AnyScreen(props: { route: { name: string } }): ReactElement {
  const { parts, hasFailed } = useLater();
  const screens: Partial<Record<string, () => ComponentType<never>>> = parts?.screens ?? FIRST_SCREENS;
  const component = screens[props.route.name]?.() as ComponentType<typeof props> | undefined;
  return component ? createElement(component, props) : <NotFetched hasFailed={hasFailed} />;
}
