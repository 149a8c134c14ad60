// A list that draws only the rows in view, with the page's padding and gaps.
import {View} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import {Stack} from './layout';
import {usePullToRefresh} from './usePullToRefresh';

const byId = item => String(item.id);

export const List = ({
  renderRow,
  header,
  footer,
  empty,
  onRefresh,
  gap = 12,
  padding = 16,
  ...rest
}) => (
  <FlashList
    keyExtractor={byId}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={STAY_AT_TOP}
    refreshControl={usePullToRefresh(onRefresh)}
    renderItem={({item, index}) => (
      <View style={{paddingBottom: gap}}>{renderRow(item, index)}</View>
    )}
    ListHeaderComponent={header && <Stack style={HEADER}>{header}</Stack>}
    ListFooterComponent={footer}
    ListEmptyComponent={empty}
    contentContainerStyle={{
      paddingHorizontal: padding,
      paddingTop: Math.min(padding, 12),
      paddingBottom: padding,
    }}
    {...rest}
  />
);

// FlashList would otherwise keep a newly added first row out of sight.
const STAY_AT_TOP = {disabled: true};
const HEADER = {paddingBottom: 12};
