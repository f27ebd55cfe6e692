import type { Person } from '@vouch/contract/api/accounts';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { mediaUrl } from '@/lib/api/address';
import { TONES } from './Badge';
import { Text } from './Text';

const TINTS = [TONES.info, TONES.mint, TONES.wallet, TONES.coin, TONES.neutral];

interface AvatarProps {
  person: Pick<Person, 'displayName'> & { avatarUrl?: string | null };
  size?: number;
}

/** The photo, over initials that show until it loads or if there is none. */
export function Avatar({ person: { displayName, avatarUrl }, size = 40 }: AvatarProps): ReactElement {
  const initials = displayName
    .split(' ', 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  const { surface, color } = TINTS[displayName.length % TINTS.length] ?? TONES.neutral;
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${surface}`}
      style={{ width: size, height: size }}
    >
      <Text
        weight="semibold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.36), lineHeight: size }}
      >
        {initials}
      </Text>
      {!!avatarUrl && (
        <Image
          source={mediaUrl(avatarUrl)}
          recyclingKey={avatarUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
