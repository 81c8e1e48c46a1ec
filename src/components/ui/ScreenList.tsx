import { FlashList, type FlashListProps } from '@shopify/flash-list';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { contentStyles } from './Screen';

/** The virtualized body of a Screen, with the page margin and pull to refresh. */
export function ScreenList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl()}
      contentContainerStyle={contentStyles.list}
      {...props}
    />
  );
}
