import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { requestClose, SheetBody, type SheetProps } from './SheetBody';
import { ToastHost } from './ToastHost';

/** A browser has no drag to follow, so a modal does, and brings a focus trap and Escape with it. */
export function Sheet(props: SheetProps): ReactElement | null {
  if (!useIsOnScreen() || !props.isOpen) return null;
  const close = (): void => void requestClose(props);
  return (
    <Modal transparent aria-label={props.title} onRequestClose={close}>
      <View className="flex-1 items-center justify-end bg-ink/50">
        <View className="max-h-[92%] w-full max-w-column rounded-t-sheet bg-white motion-safe:animate-rise z-10">
          <View className="my-2.5 h-1 w-10 self-center rounded-full bg-line" />
          <ScrollView>
            <SheetBody {...props} />
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0 cursor-default" />
      </View>
      <ToastHost />
    </Modal>
  );
}
