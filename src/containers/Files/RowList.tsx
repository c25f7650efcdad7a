import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCell } from '../../components/ListCell';
import { useIsNarrow } from '../../hooks/useIsNarrow';

const SCREEN_MARGIN = 16;

/** One row of a list that mixes labels, group rows and grids. */
export interface ListRow {
  key: string;
  /** Only rows of one type are recycled into each other. */
  type: string;
  render(): ReactElement;
}

export function useColumnCount(): number {
  return useIsNarrow() ? 1 : 2;
}

/** Lays `items` out as a grid of equal columns. */
export function createGridRows<T>(
  type: string,
  items: readonly T[],
  columnCount: number,
  renderCell: (item: T) => ReactElement,
): ListRow[] {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    key: `${type}.${rowIndex}`,
    type,
    render: () => (
      <View className="flex-row gap-3 pb-3">
        {Array.from({ length: columnCount }, (_, columnIndex) => {
          const item = items[rowIndex * columnCount + columnIndex];
          return (
            <View key={columnIndex} className="flex-1">
              {item && renderCell(item)}
            </View>
          );
        })}
      </View>
    ),
  }));
}

export function RowList({ rows }: { rows: ListRow[] }) {
  return (
    <FlashList
      data={rows}
      CellRendererComponent={ListCell}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => item.render()}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
    />
  );
}
