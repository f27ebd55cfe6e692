import type { Media } from '@vouch/contract/api/posts';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/tokens';
import { mediaUrl } from '@/lib/api/address';

const TALLEST_RATIO = 4 / 5;
const WIDEST_RATIO = 1.91;

/** How many photos go in each row of a collage, and the shape of the whole, by the number of photos. */
const COLLAGES: Record<number, { rows: number[]; aspectRatio: number }> = {
  2: { rows: [2], aspectRatio: 1.6 },
  3: { rows: [1, 2], aspectRatio: 1 },
  4: { rows: [2, 2], aspectRatio: 1 },
  5: { rows: [2, 3], aspectRatio: 1.2 },
  6: { rows: [3, 3], aspectRatio: 1.5 },
};

export function ratioInFeed({ width, height }: Media): number {
  return Math.min(WIDEST_RATIO, Math.max(TALLEST_RATIO, width / height));
}

function Photo({ url, label = '', isWhole }: { url: string; label?: string; isWhole?: boolean }): ReactElement {
  return (
    <Image
      source={mediaUrl(url)}
      recyclingKey={url}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={isWhole ? 'contain' : 'cover'}
      style={{ flex: 1, backgroundColor: colors.page }}
    />
  );
}

export function Collage({ photos }: { photos: Media[] }): ReactElement {
  const { rows, aspectRatio } = COLLAGES[photos.length] ?? {
    rows: [1],
    aspectRatio: photos[0] && ratioInFeed(photos[0]),
  };
  const remaining = [...photos];
  return (
    <View className="w-full gap-0.5" style={{ aspectRatio }}>
      {rows.map((count, row) => (
        <View key={row} className="flex-1 flex-row gap-0.5">
          {remaining.splice(0, count).map(({ url }, column) => (
            <Photo key={column} url={url} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Each photo uncropped, one under the other. */
export function PhotoStack({ photos }: { photos: Media[] }): ReactElement {
  return (
    <View className="gap-0.5">
      {photos.map(({ url, width, height }, index) => (
        <View key={index} className="w-full" style={{ aspectRatio: Math.max(0.5, width / height) }}>
          <Photo isWhole url={url} label={`Photo ${index + 1} of ${photos.length}`} />
        </View>
      ))}
    </View>
  );
}
