import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors, sizes } from '@/constants/tokens';
import { useBottomSpace } from '@/hooks/useBottomSpace';
import type { Paged } from '@/hooks/usePaged';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useIsOnline } from '@/stores/connection';
import { LIST_DISMISSES_KEYBOARD } from './keyboard';
import { isGone, NotLoaded, RefreshProblem } from './Loaded';
import { CardSkeleton } from './Skeleton';

type PassedOn =
  | 'keyExtractor'
  | 'getItemType'
  | 'numColumns'
  | 'extraData'
  | 'onScroll'
  | 'onViewableItemsChanged'
  | 'viewabilityConfig'
  | 'progressViewOffset';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, PassedOn> {
  list: Paged<Item>;
  /** Rows are recycled, so key any state inside one by its item's id. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Scrolls with the list, and shows in every state. It has no gutter of its own when `flushHeader` is set. */
  header?: ReactNode;
  flushHeader?: boolean;
  empty: ReactNode;
  /** Under the last row of the last page. */
  ending?: ReactNode;
  skeleton?: ReactNode;
  /** Between rows. */
  gap?: number;
}

/** A list with all its states. It goes in a `<Screen scroll={false}>`. Items are keyed by `id` unless told otherwise. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
  const { list, renderItem, header, flushHeader, empty, ending, skeleton = <CardSkeleton />, gap = 8, ...rest } = props;
  const ref = useRef<FlashListRef<Item>>(null);
  const isOnline = useIsOnline();
  const pull = usePullToRefresh(list.refresh);
  const isLoaded = list.data !== undefined && !isGone(list.error);
  const cellInset = rest.numColumns ? gap / 2 : 0;
  const sideInset = sizes.gutter - cellInset;
  useScrollToTop(ref);

  return (
    <FlashList
      ref={ref}
      data={isLoaded ? list.items : []}
      keyExtractor={(item, index) => (item as { id?: string }).id ?? String(index)}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap, paddingHorizontal: cellInset, flexGrow: rest.numColumns ? 1 : 0 }}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        <View
          className={header ? 'gap-3 py-3' : 'pt-3'}
          style={flushHeader ? { marginHorizontal: -sideInset, paddingTop: 0 } : { marginHorizontal: cellInset }}
        >
          {header}
          {isLoaded && list.error && !list.isErrorAtEnd && (
            <View className={flushHeader ? 'px-3' : ''}>
              <RefreshProblem query={list} />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={<View>{isLoaded ? empty : <NotLoaded query={list} skeleton={skeleton} />}</View>}
      ListFooterComponent={
        <View className="gap-3 py-3">
          {isLoaded && list.isErrorAtEnd && <RefreshProblem query={list} />}
          {isLoaded && !list.hasMore && list.items.length > 0 && ending}
          {list.hasMore && isOnline && !list.error && (
            <ActivityIndicator aria-label="Loading more" color={colors.muted} />
          )}
        </View>
      }
      contentContainerStyle={{ paddingHorizontal: sideInset, paddingBottom: useBottomSpace() }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      // Lists are newest first: a new row should show, not be added out of sight above.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={LIST_DISMISSES_KEYBOARD}
      {...pull}
      {...rest}
    />
  );
}
