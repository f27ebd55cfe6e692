import { useCameraPermissions, useMicrophonePermissions } from 'expo-camera';
import { type ReactElement, useEffect } from 'react';
import { AppState, Linking } from 'react-native';
import type { ScreenProps } from '@/app/navigation/navigate';
import { Button } from '@/components/Button';
import { Recorder } from '@/components/compose/Recorder';
import { deliverClip } from '@/components/compose/recording';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function RecordClipScreen({ navigation }: ScreenProps<'RecordClip'>): ReactElement {
  const [camera, askForCamera, checkCamera] = useCameraPermissions();
  const [microphone, askForMicrophone] = useMicrophonePermissions();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void checkCamera());
    return () => subscription.remove();
  }, [checkCamera]);

  async function askForBoth(): Promise<void> {
    // The microphone comes first, so that the camera starts with sound.
    await askForMicrophone();
    await askForCamera();
  }

  function finish(uri: string): void {
    // Closing the screen also ends a recording, which is then not wanted.
    if (!navigation.isFocused()) return;
    deliverClip(uri);
    navigation.goBack();
  }

  return (
    <Screen closes title="Record a clip" scroll={false}>
      {camera?.granted && microphone && <Recorder isMuted={!microphone.granted} onRecorded={finish} />}
      {camera?.granted === false && (
        <EmptyState
          icon="videocam-outline"
          title="Allow the camera"
          text="Vouch uses the camera and the microphone only while you record."
        >
          {camera.canAskAgain ? (
            <Button capsule label="Continue" onPress={askForBoth} />
          ) : (
            <Button capsule label="Open Settings" onPress={() => Linking.openSettings()} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
