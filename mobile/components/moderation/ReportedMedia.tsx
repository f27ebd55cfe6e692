import type { QueuedReport } from '@vouch/contract/api/moderation';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClipPlayer } from '@/components/posts/ClipPlayer';
import { colors, radii } from '@/constants/tokens';
import { mediaUrl } from '@/lib/api/address';

/** Uncropped, as what offends may be at an edge. */
export function ReportedMedia({ imageUrls, clipUrl }: QueuedReport): ReactElement | null {
  if (clipUrl) {
    return (
      <View className="overflow-hidden rounded-strip">
        <ClipPlayer key={clipUrl} uri={mediaUrl(clipUrl)} aspectRatio={1.6} />
      </View>
    );
  }
  if (imageUrls.length === 0) return null;
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {imageUrls.map((url, index) => (
        <View key={index} className="w-1/2 p-0.5">
          <Image
            source={mediaUrl(url)}
            recyclingKey={url}
            accessibilityLabel={`Reported photo ${index + 1}`}
            contentFit="contain"
            style={{ width: '100%', aspectRatio: 1, borderRadius: radii.strip, backgroundColor: colors.page }}
          />
        </View>
      ))}
    </View>
  );
}
