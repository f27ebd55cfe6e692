import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/Badge';
import { ClipPlayer } from '@/components/posts/ClipPlayer';
import { Touchable } from '@/components/Touchable';
import type { Attachment } from '@/stores/drafts';

interface AttachmentsProps {
  files: Attachment[];
  isClip: boolean;
  onChange: (files: Attachment[]) => void;
}

export function Attachments({ files, isClip, onChange }: AttachmentsProps): ReactElement | null {
  if (files.length === 0) return null;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {files.map((file, index) => (
        <View key={file.name} className={`p-1 ${files.length === 1 ? 'w-full' : 'w-1/3'}`}>
          <View className="overflow-hidden rounded-control bg-page">
            {isClip ? (
              <ClipPlayer uri={file.uri} aspectRatio={1.6} />
            ) : (
              <Image
                source={file.uri}
                accessibilityLabel={`Photo ${index + 1}`}
                style={{ width: '100%', aspectRatio: files.length === 1 ? 1.6 : 1 }}
              />
            )}
          </View>
          <Touchable
            aria-label={isClip ? 'Remove the video' : `Remove photo ${index + 1}`}
            onPress={() => onChange(files.filter((other) => other !== file))}
            className="absolute right-0.5 top-0.5 h-11 w-11 items-center justify-center"
          >
            <IconDisc icon="close" tone="black" size={28} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}
