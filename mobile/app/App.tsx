import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect } from 'react';
import { Platform, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/DialogHost';
import { NativeRoot } from '@/components/frame/NativeRoot';
import { NotLoaded } from '@/components/Loaded';
import { ToastHost } from '@/components/ToastHost';
import { Wordmark } from '@/components/Wordmark';
import { fontFiles } from '@/constants/font-files';
import { ConfigContext } from '@/hooks/useConfig';
import { useRead } from '@/hooks/useRead';
import { watchLinks } from '@/lib/opened-link';
import { queryClient } from '@/lib/query/cache';
import { watchConnection } from '@/stores/connection';
import { restoreSession, useSession } from '@/stores/session';
import { RootNavigator } from './navigation/RootNavigator';

function Splash(): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center bg-ink">
      <Wordmark large />
    </View>
  );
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
      <DialogHost />
      <ToastHost />
    </ConfigContext>
  );
}

export function App(): ReactElement | null {
  const isRestored = useSession((session) => session.isRestored);
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  useEffect(() => watchConnection(), []);
  useEffect(() => watchLinks(), []);
  useEffect(() => void restoreSession(), []);

  // A browser swaps fonts in as they arrive. A phone would keep the fallback in text that it has already drawn.
  if (!isRestored || !(areFontsLoaded || fontError || Platform.OS === 'web')) return null;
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
