import type { ListingType } from '@vouch/contract/rules/market';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { ListingPicture } from './ListingPicture';

interface ItemHeadingProps {
  title: string;
  detail: string;
  imageUrl: string | null | undefined;
  type: ListingType;
  children?: ReactNode;
}

/** What is being bought, at checkout and on an order. */
export function ItemHeading({ title, detail, imageUrl, type, children }: ItemHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <ListingPicture url={imageUrl} type={type} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="meta" numberOfLines={2}>
          {detail}
        </Text>
        {children}
      </View>
    </View>
  );
}
