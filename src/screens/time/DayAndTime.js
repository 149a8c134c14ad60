// The day and time of an entry's start or end. Large text puts one under the other.
import {DateField, Row, Stack, TimeField} from '~components/kit';
import {useLayout} from '~hooks/useLayout';

const VERBS = {start: 'started', end: 'finished'};

// `onChange` hears of a change to either.
export const DayAndTime = ({side, onChange, onDayChange, ...time}) => {
  const abreast = useLayout().fontScale <= 1.15;
  const Frame = abreast ? Row : Stack;
  return (
    <Frame align={abreast ? 'flex-start' : 'stretch'} gap={12}>
      <DateField
        grow={abreast}
        name={`${side}Day`}
        label={`Day ${VERBS[side]}`}
        onChange={day => {
          onChange?.();
          onDayChange?.(day);
        }}
      />
      <TimeField
        grow={abreast}
        name={`${side}Time`}
        label={`Time ${VERBS[side]}`}
        onChange={onChange}
        {...time}
      />
    </Frame>
  );
};
