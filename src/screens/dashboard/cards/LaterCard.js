// The rest of a technician's day, or tomorrow once there is none.
import {useNavigation} from '@react-navigation/native';
import {Banner, Pill, Text, TitledCard} from '~components/kit';
import {addDays} from '~domain/calendar';
import {useToday} from '~hooks/useNow';
import {useVisitChanges} from '~hooks/useVisitChanges';
import {countOf} from '~utils/countOf';
import {StopRows} from './StopRows';
import {useMyStop} from './useMyStop';

export const LaterCard = () => {
  const navigation = useNavigation();
  const {stop, laterToday, tomorrow} = useMyStop();
  const {changes, labelOf, markSeen} = useVisitChanges();
  const lookAhead = !laterToday.length && tomorrow.length > 0;
  const day = addDays(useToday(), Number(lookAhead));
  const stops = lookAhead ? tomorrow : laterToday;
  const shown = [stop, ...stops].map(each => each?.visit?.id);
  const elsewhere = changes.filter(change => !shown.includes(change.id)).length;
  const open = () => navigation.navigate('Schedule', {day});

  return (
    <TitledCard
      title={lookAhead ? 'Tomorrow' : 'Later today'}
      link={{label: 'Schedule', onPress: open}}>
      {!stops.length && (
        <Text variant="small" color="muted">
          Nothing more today.
        </Text>
      )}
      <StopRows
        stops={stops}
        onOpen={visit => markSeen([visit.id])}
        renderRight={({id}) =>
          labelOf(id) && <Pill label={labelOf(id)} tone="warning" />
        }
      />
      {elsewhere > 0 && (
        <Banner
          message={`${countOf(elsewhere, 'other change')} to your schedule`}
          action={{label: 'View', onPress: open}}
        />
      )}
    </TitledCard>
  );
};
