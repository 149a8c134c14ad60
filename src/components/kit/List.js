// A list that draws only the rows in view, with the page's padding and gaps.
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import {ScrollView, View} from 'react-native';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {FlashList} from '@shopify/flash-list';
import {keepRowsInOrder} from '~native/rowOrder';
import {Stack} from './layout';
import {usePullToRefresh} from './usePullToRefresh';

const byId = item => String(item.id);

// A browser reports a row's size late, and FlashList throws if the row has gone by then.
const cellWith = weakMapMemoize(
  gap =>
    function Cell({index, onLayout, style, ref, ...rest}) {
      const row = useRef(null);
      useImperativeHandle(ref, () => row.current, []);
      useEffect(() => keepRowsInOrder(row.current), [index]);
      const report = useRef(null);
      useLayoutEffect(() => {
        report.current = onLayout;
        return () => {
          report.current = null;
        };
      }, [onLayout]);
      return (
        <View
          {...rest}
          ref={row}
          style={[style, {paddingBottom: gap}]}
          onLayout={event => report.current?.(event)}
        />
      );
    },
);

// While `renderRow` stays the same function, a row that keeps its record and place is left alone.
export const List = ({
  renderRow,
  header,
  footer,
  empty,
  onRefresh,
  gap = 12,
  padding = 16,
  drawsAhead = true,
  ...rest
}) => (
  <FlashList
    testID="list"
    drawDistance={drawsAhead ? DRAWN_AHEAD : PAST_A_GAP}
    keyExtractor={byId}
    CellRendererComponent={cellWith(gap)}
    // FlashList animates whichever scroller it gets, and its own is animated already.
    renderScrollComponent={ScrollView}
    scrollEventThrottle={1}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={STAY_AT_TOP}
    refreshControl={usePullToRefresh(onRefresh)}
    renderItem={useCallback(
      ({item, index}) => renderRow(item, index),
      [renderRow],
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
// As on a phone. In a browser FlashList would draw twice as far.
const DRAWN_AHEAD = 250;
// Enough that some row is always cut off, so that a keyboard or screen reader scrolls on.
const PAST_A_GAP = 5;
const HEADER = {paddingBottom: 12};
