import { type ListingType, MAX_LISTING_IMAGES } from '@vouch/contract/rules/market';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListingPicture } from './ListingPicture';

interface PicturesFieldProps {
  type: ListingType;
  urls: string[];
  isUploading: boolean;
  onAdd: () => unknown;
  onRemove: (url: string) => void;
}

export function PicturesField({ type, urls, isUploading, onAdd, onRemove }: PicturesFieldProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {urls.map((url, index) => (
        <View key={url} className="flex-row items-center rounded-strip border border-line">
          <ListingPicture url={url} type={type} />
          <IconButton icon="close" size={20} label={`Remove picture ${index + 1}`} onPress={() => onRemove(url)} />
        </View>
      ))}
      {urls.length < MAX_LISTING_IMAGES && (
        <Button
          capsule
          variant="outline"
          icon="image-outline"
          label="Add a picture"
          isBusy={isUploading}
          onPress={onAdd}
        />
      )}
    </View>
  );
}
