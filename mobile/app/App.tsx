import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { NativeRoot } from '@/components/frame/NativeRoot';
import { Splash } from '@/components/frame/Splash';
import { NotLoaded } from '@/components/Loaded';
import { ToastHost } from '@/components/ToastHost';
import { ConfigContext } from '@/hooks/useConfig';
import { useHasFonts } from '@/hooks/useHasFonts';
import { useRead } from '@/hooks/useRead';
import { watchLinks } from '@/lib/opened-link';
import { queryClient } from '@/lib/query/cache';
import { watchConnection } from '@/stores/connection';
import { restoreSession, useSession } from '@/stores/session';
import { prefetchFeed } from './home/prefetch-feed';
import { RootNavigator } from './navigation/RootNavigator';
import { useLater } from './useLater';

function Dialogs(): ReactElement | undefined {
  const { parts } = useLater();
  return parts && <parts.DialogHost />;
}

/** A signed-in start has the config saved, so it waits for no call here. */
function Configured(): ReactElement {
  const config = useRead('GET /config');
  if (!config.data) {
    return (
      <View className="flex-1 justify-center bg-page">
        <NotLoaded query={config} skeleton={<Splash />} />
      </View>
    );
  }
  return (
    <ConfigContext value={config.data}>
      <RootNavigator />
      <Dialogs />
      <ToastHost />
    </ConfigContext>
  );
}

export function App(): ReactElement | null {
  const isRestored = useSession((session) => session.isRestored);
  const hasFonts = useHasFonts();
  useEffect(() => watchConnection(), []);
  useEffect(() => watchLinks(), []);
  useEffect(() => void restoreSession(), []);
  useEffect(prefetchFeed, [isRestored]);

  if (!isRestored || !hasFonts) return null;
  return (
    <NativeRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ActionSheetProvider>
            <Configured />
          </ActionSheetProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </NativeRoot>
  );
}
