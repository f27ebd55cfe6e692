import { MAX_CLIP_SECONDS } from '@vouch/contract/rules/uploads';
import { type CameraType, CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBottomSpace } from '@/hooks/useBottomSpace';
import { formatCountdown } from '@/lib/dates';
import { toast } from '@/stores/toast';

/** A full minute is then about 30 MB. */
const BITS_PER_SECOND = 4_000_000;

export function Recorder({
  isMuted,
  onRecorded,
}: {
  isMuted: boolean;
  onRecorded: (uri: string) => void;
}): ReactElement {
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isReady, setIsReady] = useState(false);
  const [seconds, setSeconds] = useState<number>();
  const isRecording = seconds !== undefined;

  async function record(): Promise<void> {
    setSeconds(0);
    const ticker = setInterval(() => setSeconds((before = 0) => before + 1), 1000);
    const clip = await camera.current
      ?.recordAsync({ maxDuration: MAX_CLIP_SECONDS, codec: 'avc1' })
      // On iOS, closing the screen ends a recording with an error.
      .catch(() => void (camera.current && toast('The clip could not be recorded. Try again.')));
    clearInterval(ticker);
    setSeconds(undefined);
    if (clip) onRecorded(clip.uri);
  }

  return (
    <View className="flex-1 bg-ink" style={{ paddingBottom: useBottomSpace() }}>
      <CameraView
        ref={camera}
        mode="video"
        facing={facing}
        mute={isMuted}
        videoQuality="720p"
        videoBitrate={BITS_PER_SECOND}
        onCameraReady={() => setIsReady(true)}
        onMountError={() => toast('The camera could not be started.')}
        style={{ flex: 1 }}
      />
      <View className="flex-row items-center p-4">
        <Text role="timer" color="white" weight="semibold" className="flex-1">
          {formatCountdown(Math.max(0, MAX_CLIP_SECONDS - (seconds ?? 0)))} left{isMuted && ', no sound'}
        </Text>
        <Touchable
          aria-label={isRecording ? 'Stop recording' : 'Start recording'}
          disabled={!isReady}
          onPress={() => (isRecording ? camera.current?.stopRecording() : void record())}
          className="h-[72px] w-[72px] items-center justify-center rounded-full border-4 border-white"
        >
          <View className={`bg-danger ${isRecording ? 'h-7 w-7 rounded-strip' : 'h-14 w-14 rounded-full'}`} />
        </Touchable>
        <View className="flex-1 items-end">
          <IconButton
            icon="camera-reverse-outline"
            label="Switch camera"
            color="white"
            disabled={isRecording}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </View>
    </View>
  );
}
