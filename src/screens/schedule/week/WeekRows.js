// The scrolling rows of a week. `renderRow(row, within)` gets the zone that clips the row's own.
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {List} from '~components/kit';
import {useSteady} from '~hooks/useSteady';
import {useBoard} from '../boardContext';
import {useDropZone} from '../drag/dragContext';
import {DragSurface} from '../drag/DragSurface';
import {useEdgeScroll} from '../drag/useEdgeScroll';

// `opensOn` is the day whose row is scrolled to.
export const WeekRows = ({rows, opensOn, renderRow, onSwipe}) => {
  const {editable} = useBoard();
  const list = useRef(null);
  const {watch, hover} = useEdgeScroll(offset =>
    list.current?.scrollToOffset({offset, animated: false}),
  );
  const area = useDropZone({hover});
  const open = useSteady(() => {
    if (opensOn) {
      const index = rows.findIndex(({day}) => day === opensOn);
      list.current?.scrollToIndex({index, animated: false});
    }
  });
  useEffect(open, [open, opensOn]);
  return (
    <View ref={area} collapsable={false} style={FILL}>
      <DragSurface name="week" drags={editable} onSwipe={onSwipe} style={FILL}>
        <List
          ref={list}
          data={rows}
          drawDistance={80}
          gap={0}
          padding={0}
          renderRow={row => renderRow(row, area)}
          onLoad={open}
          {...watch}
        />
      </DragSurface>
    </View>
  );
};

const FILL = {flex: 1};
