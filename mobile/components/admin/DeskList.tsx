import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';

const MIN_TABLE_WIDTH = 900;
const ROW_LAYOUT = 'flex-row items-center gap-4 px-3';

export interface Column<Item> {
  title: string;
  /** Classes for its width and alignment. */
  layout: string;
  render: (item: Item) => ReactNode;
}

export function useShowsTables(): boolean {
  return useWindowDimensions().width >= MIN_TABLE_WIDTH;
}

interface DeskListProps<Item> extends ComponentProps<typeof PagedList<Item>> {
  columns: Column<Item>[];
}

/** Cards on a phone, from `renderItem`, and a table in a wide window. It goes in a `<Screen wide={useShowsTables()}>`. */
export function DeskList<Item>({ columns, ...props }: DeskListProps<Item>): ReactElement {
  if (!useShowsTables()) return <PagedList key="cards" {...props} />;
  const lastIndex = props.list.items.length - 1;
  const titles = (
    <View className={`${ROW_LAYOUT} rounded-t-card bg-white py-2.5`}>
      {columns.map(({ title, layout }, place) => (
        <View key={place} className={layout}>
          <Text variant="meta" weight="semibold">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
  return (
    <PagedList
      key="table"
      {...props}
      gap={0}
      renderItem={(item, index) => (
        <>
          {index === 0 && titles}
          <View
            testID="table-row"
            className={`${ROW_LAYOUT} border-t border-line bg-white py-2 ${index === lastIndex ? 'rounded-b-card' : ''}`}
          >
            {columns.map(({ layout, render }, place) => (
              <View key={place} className={layout}>
                {render(item)}
              </View>
            ))}
          </View>
        </>
      )}
    />
  );
}
