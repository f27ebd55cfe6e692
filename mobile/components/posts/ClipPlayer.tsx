import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';

/** Enough for the first frame, so that scrolling past a clip does not download it. */
const BUFFER_SECONDS = 3;

interface ClipPlayerProps {
  uri: string;
  aspectRatio: number;
  isInView?: boolean;
}

/** Plays on a tap, then shows the system's controls, and pauses once it is out of sight. */
export function ClipPlayer({ uri, aspectRatio, isInView = true }: ClipPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (created) => {
    created.bufferOptions = { preferredForwardBufferDuration: BUFFER_SECONDS };
  });
  const [isStarted, setIsStarted] = useState(false);
  const isSeen = useIsOnScreen() && isInView;
  useEffect(() => {
    if (!isSeen) player.pause();
  }, [isSeen, player]);
  return (
    <View role="group" aria-label="Clip" className="w-full bg-ink" style={{ aspectRatio }}>
      <VideoView
        player={player}
        nativeControls={isStarted}
        playsInline
        contentFit="contain"
        // Android's default surface is drawn over whatever slides above it.
        surfaceType="textureView"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
      {!isStarted && (
        <Touchable
          aria-label="Play the clip"
          onPress={() => {
            setIsStarted(true);
            player.play();
          }}
          className="absolute inset-0 items-center justify-center"
        >
          <View className="rounded-full border-2 border-white">
            <IconDisc icon="play" tone="black" size={56} />
          </View>
        </Touchable>
      )}
    </View>
  );
}
