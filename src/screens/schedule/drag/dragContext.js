// How the schedule's parts reach the drag.
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {useSteady} from '~hooks/useSteady';
import {createDrag} from './createDrag';

const DragContext = createContext(null);

export const DragProvider = ({onDrop, children}) => {
  const drop = useSteady(onDrop);
  const [drag] = useState(() => createDrag(drop));
  return <DragContext value={drag}>{children}</DragContext>;
};

export const useDrag = () => useContext(DragContext);

// Renders again only when `select({item, target, moved})` gives something new.
export const useDragState = (select = state => state) => {
  const drag = useDrag();
  return useSyncExternalStore(drag.subscribe, () => select(drag.get()));
};

// Gives the ref for a view. Each callback gets the finger's `{x, y}` in that view, with
// its `width` and `height`: `begin` where a drag started, `hover` at every tick (also
// given `{ms, count}`), and `locate` to give the target. `within` is the ref of a zone
// that clips this one. A zone that `covers` hides those under it.
export const useDropZone = ({within, covers, ...callbacks}) => {
  const drag = useDrag();
  const ref = useRef(null);
  const begin = useSteady(callbacks.begin);
  const hover = useSteady(callbacks.hover);
  const locate = useSteady(callbacks.locate);
  useEffect(
    () => drag.addZone({ref, within, covers, begin, hover, locate}),
    [drag, within, covers, begin, hover, locate],
  );
  return ref;
};

// Which of `parts`, laid out evenly to the right of `inset`, is under a point.
export const partAt = (parts, {x, width}, inset = 0) =>
  parts[
    Math.max(0, Math.floor(((x - inset) / (width - inset)) * parts.length))
  ];
