// The rest of a technician's day, and tomorrow.
import {useNavigation} from '@react-navigation/native';
import {Banner, Text, TitledCard} from '~components/kit';
import {addDays} from '~domain/calendar/calendar';
import {useToday} from '~hooks/useNow';
import {useVisitChanges} from '~hooks/useVisitChanges';
import {countOf} from '~utils/countOf';
import {StopRows} from './StopRows';
import {useMyStop} from './useMyStop';

export const LaterCard = () => {
  const navigation = useNavigation();
  const {stop, laterToday, tomorrow} = useMyStop();
  const {changes, labelOf, markSeen} = useVisitChanges();
  const today = useToday();
  const shown = [stop, ...laterToday, ...tomorrow].map(each => each?.visit?.id);
  const elsewhere = changes.filter(({ids}) =>
    ids.some(id => !shown.includes(id)),
  ).length;
  const openerOf = day => () => navigation.navigate('Schedule', {day});

  const dayCard = (title, day, stops) => (
    <TitledCard
      title={title}
      link={{label: 'Schedule', onPress: openerOf(day)}}>
      {!stops.length && (
        <Text variant="small" color="muted">
          Nothing more today.
        </Text>
      )}
      <StopRows
        stops={stops}
        onOpen={visit => markSeen([visit.id])}
        markOf={({id}) => labelOf(id)}
      />
    </TitledCard>
  );

  return (
    <>
      {elsewhere > 0 && (
        <Banner
          message={`${countOf(elsewhere, 'other change')} to your schedule`}
          action={{label: 'View', onPress: openerOf(today)}}
        />
      )}
      {(laterToday.length > 0 || !tomorrow.length) &&
        dayCard('Later today', today, laterToday)}
      {tomorrow.length > 0 && dayCard('Tomorrow', addDays(today, 1), tomorrow)}
    </>
  );
};
