import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/constants/tokens';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { InputContext } from './Input';
import { requestClose, SheetBody, type SheetProps } from './SheetBody';

const backdrop = (pressBehavior: 'close' | 'none') =>
  function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} pressBehavior={pressBehavior} />;
  };
const ClosingBackdrop = backdrop('close');
const FixedBackdrop = backdrop('none');

function OpenSheet(props: SheetProps): ReactElement {
  const ref = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);

  // Without `dismiss`, a sheet that is closed before it starts to rise would stay in the library's portal for good.
  useLayoutEffect(() => {
    const modal = ref.current;
    isMounted.current = true;
    // A sheet rises above the keyboard only for a field of its own.
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMounted.current = false;
      modal?.dismiss();
    };
  }, []);

  // The newest listener gets Android's back button. Each sheet listens once, so that is the topmost one.
  const close = useEffectEvent(() => requestClose(props));
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={ref}
      stackBehavior="push"
      accessible={false}
      topInset={useSafeAreaInsets().top}
      animationConfigs={{ duration: 300 }}
      enablePanDownToClose={!props.hasUnsaved}
      keyboardBlurBehavior="restore"
      backdropComponent={props.hasUnsaved ? FixedBackdrop : ClosingBackdrop}
      backgroundStyle={{ borderRadius: radii.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.line, width: 40 }}
      onDismiss={() => isMounted.current && props.onClose()}
    >
      <BottomSheetScrollView accessibilityViewIsModal keyboardShouldPersistTaps="handled">
        <InputContext value={BottomSheetTextInput}>
          <SheetBody {...props} />
        </InputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A sheet as tall as its content, which scrolls past the screen's height. It steps aside while its screen is covered. */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsOnScreen() && props.isOpen ? <OpenSheet {...props} /> : null;
}
