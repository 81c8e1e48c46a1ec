import type { FlashListProps, ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';

import { ListCardItem } from './Card';
import { ScreenList } from './ScreenList';
import { SectionHeader } from './Section';

export interface ListSection<Item> {
  title: string;
  count?: number;
  items: Item[];
}

type ListEntry<Item> = { key: string } & (
  | { type: 'header'; title: string; count?: number }
  | { type: 'row'; item: Item; isFirst: boolean; isLast: boolean }
);

interface SectionedListProps<Item> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  sections: ListSection<Item>[];
  renderRow(item: Item): ReactElement;
}

function flattenSection<Item extends { id: string }>({
  title,
  count,
  items,
}: ListSection<Item>): ListEntry<Item>[] {
  const rows = items.map((item, index) => ({
    type: 'row' as const,
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return rows.length > 0
    ? [{ type: 'header', key: title, title, count }, ...rows]
    : [];
}

/** A ScreenList of titled cards of rows. Empty sections are left out. */
export function SectionedList<Item extends { id: string }>({
  sections,
  renderRow,
  ...listProps
}: SectionedListProps<Item>) {
  const entries = useMemo(() => sections.flatMap(flattenSection), [sections]);
  const renderEntry = useCallback<ListRenderItem<ListEntry<Item>>>(
    ({ item: entry }) =>
      entry.type === 'header' ? (
        <SectionHeader title={entry.title} count={entry.count} />
      ) : (
        <ListCardItem isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderRow(entry.item)}
        </ListCardItem>
      ),
    [renderRow],
  );
  return (
    <ScreenList
      {...listProps}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
    />
  );
}
