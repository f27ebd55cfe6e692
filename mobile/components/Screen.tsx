import { useNavigation, usePreventRemove, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { RefreshControl, type ScrollView, View } from 'react-native';
import { useBottomSpace } from '@/hooks/useBottomSpace';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { refreshReads } from '@/lib/query/cache';
import { confirmDiscard } from '@/stores/dialog';
import { Header, type HeaderProps } from './Header';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';

/** Room under a focused field for its error. */
const FIELD_CLEARANCE = 48;

interface ScreenProps extends Partial<HeaderProps> {
  /** Takes the standard header's place, and keeps clear of the status bar itself. */
  header?: ReactNode;
  children?: ReactNode;
  /** Fixed at the bottom, and above the keyboard when that is open. */
  footer?: ReactNode;
  /** False around a PagedList, which scrolls itself. */
  scroll?: boolean;
  /** No gutter and no gaps around the content. */
  flush?: boolean;
  /** A white page, for forms. */
  white?: boolean;
  /** A wider column in a browser, for tables. */
  wide?: boolean;
  pullToRefresh?: boolean;
  /** Asks before going back. */
  hasUnsaved?: boolean;
}

function ScrollingBody(props: ScreenProps & { footerHeight: number }): ReactElement {
  const { children, flush, pullToRefresh, footer, footerHeight } = props;
  const ref = useRef<ScrollView>(null);
  const bottomSpace = useBottomSpace();
  const pull = usePullToRefresh(refreshReads);
  useScrollToTop(ref);
  return (
    <KeyboardAwareScrollView
      ref={ref as never}
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={pullToRefresh ? <RefreshControl {...pull} /> : undefined}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomSpace }}
    >
      <View className={flush ? 'grow' : 'grow gap-4 p-3'}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** The frame of every screen: header, safe areas, scrolling, the keyboard, and a centred column in a wide window. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, action, closes, header, children, footer, scroll = true, white, wide, hasUnsaved = false } = props;
  const navigation = useNavigation();
  const bottomSpace = useBottomSpace();
  const [footerHeight, setFooterHeight] = useState(0);

  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return (
    <View className="flex-1 items-center bg-page">
      <View className={`w-full flex-1 ${wide ? 'max-w-wide' : 'max-w-column'} ${white ? 'bg-white' : ''}`}>
        {header ?? (title !== undefined && <Header title={title} action={action} closes={closes} />)}
        {scroll ? <ScrollingBody {...props} footerHeight={footerHeight} /> : <View className="flex-1">{children}</View>}
        {!!footer && (
          <KeyboardStickyView offset={{ opened: bottomSpace }}>
            <View className="border-t border-line bg-white" style={{ paddingBottom: bottomSpace }}>
              <View className="gap-2 p-3" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
                {footer}
              </View>
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}
