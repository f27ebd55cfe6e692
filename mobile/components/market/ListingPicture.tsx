import type { ListingType } from '@vouch/contract/rules/market';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { mediaUrl } from '@/lib/api/address';

const BLANKS = {
  product: { surface: 'bg-mint-tint', icon: 'cube-outline', color: 'coupon' },
  service: { surface: 'bg-service-tint', icon: 'construct-outline', color: 'service' },
} as const;

interface ListingPictureProps {
  url: string | null | undefined;
  type: ListingType;
  /** Its size and corners. A thumbnail unless given. */
  className?: string;
}

/** The picture, over an icon that shows until it loads or if there is none. */
export function ListingPicture({ url, type, className }: ListingPictureProps): ReactElement {
  const { surface, icon, color } = BLANKS[type];
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${surface} ${className ?? 'h-16 w-16 rounded-strip'}`}
    >
      <Icon name={icon} size={className ? 48 : 24} color={color} />
      {!!url && (
        <Image source={mediaUrl(url)} recyclingKey={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
