import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {View} from 'react-native';

import {SCREEN_GUTTER} from '../theme/metrics';
import {Spinner} from './Spinner';
import {useScrollBottomPadding} from './useBottomInset';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

// FlashList anchors the first visible row by default, which would leave a row
// that a refetch inserts at the top out of view.
const SCROLL_ANCHORING = {disabled: true};

interface VirtualListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'refreshing'
> {
  onRefresh?: RefreshHandler;
  /** Shows a spinner below the last row. */
  isLoadingMore?: boolean;
}

function RowGap() {
  return <View className="h-3.5" />;
}

/** A screen's virtualised body, spaced like ScrollContainer. */
export function VirtualList<Item>({
  onRefresh,
  isLoadingMore = false,
  ListFooterComponent,
  ...listProps
}: VirtualListProps<Item>) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useScrollBottomPadding();

  return (
    <FlashList
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{paddingHorizontal: SCREEN_GUTTER, paddingBottom}}
      ItemSeparatorComponent={RowGap}
      ListFooterComponent={isLoadingMore ? Spinner : ListFooterComponent}
      {...listProps}
    />
  );
}
