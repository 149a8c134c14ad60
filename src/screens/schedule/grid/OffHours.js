// Points to visits before or after the working day that are scrolled out of sight, where nobody would look.
import {useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {Pill, Touch} from '~components/kit';
import {DAY_MINUTES, STEP_MINUTES} from '~domain/schedule/wallTime';
import {shortClockText} from '~domain/schedule/wording';

const toStep = minute => Math.round(minute / STEP_MINUTES) * STEP_MINUTES;

const firstStart = pieces => Math.min(...pieces.map(piece => piece.from));
const from = pieces => `from ${shortClockText(firstStart(pieces))}`;
const until = pieces =>
  `until ${shortClockText(Math.max(...pieces.map(piece => piece.to)))}`;

const POINTERS = {
  top: {icon: ArrowUp, when: until},
  bottom: {icon: ArrowDown, when: from},
};

// The grid calls `ref.current(top, bottom)` with the minutes that it has in view.
export const OffHours = ({ref, pieces, hours, onShow}) => {
  const [before, setBefore] = useState(0);
  const [after, setAfter] = useState(DAY_MINUTES);
  useImperativeHandle(
    ref,
    () => (top, bottom) => {
      setBefore(Math.min(hours.from, toStep(top)));
      setAfter(Math.max(hours.to, toStep(bottom)));
    },
    [hours],
  );
  const beyond = {
    top: pieces.filter(piece => piece.to <= before),
    bottom: pieces.filter(piece => piece.from >= after),
  };
  return Object.entries(POINTERS).map(
    ([edge, {icon, when}]) =>
      beyond[edge].length > 0 && (
        <Touch
          key={edge}
          onPress={() => onShow(firstStart(beyond[edge]))}
          style={[styles.pointer, styles[edge]]}>
          <Pill
            label={`${beyond[edge].length} ${when(beyond[edge])}`}
            tone="info"
            icon={icon}
          />
        </Touch>
      ),
  );
};

const styles = StyleSheet.create({
  pointer: {position: 'absolute', left: 0, minHeight: 44, padding: 4},
  top: {top: 0},
  bottom: {bottom: 0, justifyContent: 'flex-end'},
});
