import { MAX_CLIP_SECONDS } from '@vouch/contract/rules/uploads';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/Badge';
import { FieldMessage } from '@/components/Field';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { pickMedia } from '@/lib/media/pick-media';

/** Stands where a clip's video will go. */
export function VideoSlot({ error, onPicked }: { error?: string; onPicked: (uris: string[]) => void }): ReactElement {
  return (
    <View className="gap-1">
      <Touchable
        onPress={() => pickMedia('clip').then(onPicked)}
        className="items-center gap-1 rounded-control bg-page p-5"
      >
        <IconDisc icon="film-outline" tone="black" />
        <Text weight="semibold">Add your video</Text>
        <Text variant="meta">Up to {MAX_CLIP_SECONDS} seconds</Text>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}
