import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Tone, TONES } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { textScales } from '@/constants/tokens';
import { useConfig } from '@/hooks/useConfig';
import { useIsOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';

interface Banner {
  tone: Tone;
  icon: IconName;
  text: string;
}

function useBanners(): Banner[] {
  const { isDemo } = useConfig();
  const isOnline = useIsOnline();
  const me = useSession((session) => session.me);
  const banners: Banner[] = [];
  if (isDemo && me?.onboarded)
    banners.push({ tone: 'coin', icon: 'flask-outline', text: 'Play money. Nothing here is real.' });
  if (!isOnline) {
    const text = me ? 'You’re offline. Money actions are paused.' : 'You’re offline.';
    banners.push({ tone: 'black', icon: 'cloud-offline-outline', text });
  }
  if (me?.status === 'frozen') {
    const text = `Your account is frozen, so you can only browse. Reason: ${me.frozenReason}`;
    banners.push({ tone: 'danger', icon: 'snow-outline', text });
  }
  return banners;
}

/** Puts the banners above every screen. They take over the status bar's space, so the screens are told that it is gone. */
export function Banners({ isOnBlack, children }: { isOnBlack: boolean; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const banners = useBanners();
  const [first] = banners;
  return (
    <View className="flex-1">
      <StatusBar style={(first ? first.tone === 'black' : isOnBlack) ? 'light' : 'dark'} />
      {banners.map(({ tone, icon, text }, index) => (
        <View
          key={icon}
          role="status"
          className={TONES[tone].surface}
          style={{ paddingTop: index === 0 ? insets.top : 0 }}
        >
          <View className="flex-row items-center justify-center gap-1.5 px-3 py-1">
            <Icon name={icon} size={14} color={TONES[tone].color} />
            <Text
              variant="meta"
              weight="semibold"
              color={TONES[tone].color}
              maxFontSizeMultiplier={textScales.limited}
              className="shrink"
            >
              {text}
            </Text>
          </View>
        </View>
      ))}
      <SafeAreaInsetsContext value={first ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
