// The week's days over their columns, with booked hours. A tap opens the day.
import {Row, Text, Touch} from '~components/kit';
import {formatDay} from '~domain/calendar/calendar';
import {hoursOf} from '~domain/schedule/wallTime';
import {hoursText} from '~domain/schedule/wording';
import {useLook} from '~theme';
import {useBoard} from '../boardContext';

export const DayHeadings = ({week, inset}) => {
  const {today, showDay, awayOn, worksOn} = useBoard();
  const {colors} = useLook();
  return (
    <Row gap={0} style={{paddingLeft: inset}}>
      {[...week].map(([day, pieces]) => (
        <Touch
          key={day}
          onPress={() => showDay(day)}
          style={[CELL, day === today && {backgroundColor: colors.primary}]}>
          <Text
            variant="strong"
            color={day === today ? 'onPrimary' : 'text'}
            numberOfLines={1}>
            {formatDay(day, 'ddd D')}
          </Text>
          <Text variant="caption" color={day === today ? 'onPrimary' : 'muted'}>
            {awayOn(day) ??
              (pieces.length
                ? hoursText(hoursOf(pieces))
                : worksOn(day)
                  ? 'Free'
                  : '–')}
          </Text>
        </Touch>
      ))}
    </Row>
  );
};

const CELL = {
  flex: 1,
  minHeight: 44,
  margin: 3,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 10,
};
