// Moves a day's visits to another day: the clashes first, and then the customers to call.
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import {
  afterClosing,
  DateField,
  Fact,
  Field,
  FormSheet,
  Icon,
  ListRow,
  PickerField,
  showingFailure,
  Text,
  useForm,
  useFormField,
} from '~components/kit';
import {isFinished} from '~domain/schedule/days';
import {onAnotherDay, visitsStartingOn} from '~domain/schedule/moves';
import {clashesOf} from '~domain/schedule/overlaps';
import {dayText, pastDayHint, timesText} from '~domain/schedule/wording';
import {nextWorkingDay} from '~domain/schedule/workingWeek';
import {field, recordOf} from '~domain/schemas/fields';
import {countOf} from '~utils/countOf';
import {useBoard} from '../boardContext';
import {DAY} from '../form/visitValues';
import {EVERYONE, personOption} from '../personOption';
import {useNoteCalls} from '../useCalls';
import {useOverlapText} from '../useOverlapText';
import {useVisitWrites} from '../useVisitWrites';
import {useWorkingWeek} from '../useWorkingWeek';
import {PushRest, useRest, useRestOf} from './PushRest';

// What each of the `moving` visits would overlap on the chosen day, by its id.
const useWarnings = (moving, visits) => {
  const {zone} = useBoard();
  const {to, pushesRest} = useForm().values;
  const restOf = useRestOf();
  const pushed = pushesRest ? restOf(moving, to).map(([before]) => before) : [];
  const planned = DAY.isValidSync(to)
    ? moving.map(visit => onAnotherDay(visit, to, zone))
    : [];
  const clashes = clashesOf(
    planned,
    visits.filter(visit => !pushed.includes(visit)),
  );
  const away = useWorkingWeek().clashesOff(planned);
  const overlapText = useOverlapText([
    ...new Set(clashes.map(({other}) => other)),
  ]);
  return new Map(
    [...clashes, ...away].map(({visit}) => [visit.id, overlapText(visit)]),
  );
};

const VisitChecklist = ({offered, moving, visits}) => {
  const {zone, jobs, customers, people} = useBoard();
  const warnings = useWarnings(moving, visits);
  const {value: staying, error, setValue} = useFormField('staying');
  return (
    <Field
      label={`Visits to move: ${moving.length}`}
      error={error}
      hint={!offered.length && 'Nothing is booked on this day.'}>
      {offered.map(visit => {
        const moves = moving.includes(visit);
        const job = jobs.get(visit.jobId);
        return (
          <ListRow
            key={visit.id}
            role="checkbox"
            aria-checked={moves}
            left={<Icon icon={moves ? SquareCheck : Square} size={22} />}
            title={job.title}
            subtitle={`${timesText(visit, zone)} · ${people.get(visit.assigneeId).name}`}
            chevron={false}
            onPress={() =>
              setValue(
                moves
                  ? [...staying, visit.id]
                  : staying.filter(id => id !== visit.id),
              )
            }>
            <Fact icon={User} lines={1}>
              {customers.get(job.customerId)?.name}
            </Fact>
            <Fact icon={TriangleAlert} color="warning">
              {warnings.get(visit.id)}
            </Fact>
          </ListRow>
        );
      })}
    </Field>
  );
};

// Pinned over the buttons, so that it is seen before moving however long the list is.
const ClashCount = ({movingOf, visits}) => {
  const {values} = useForm();
  const moving = movingOf(values);
  const {size} = useWarnings(moving, visits);
  const later = useRest(moving).preview.clashes.length;
  return (
    moving.length > 0 &&
    DAY.isValidSync(values.to) && (
      <Text
        role="status"
        variant="strong"
        align="center"
        color={size || later ? 'warning' : 'success'}>
        {`${size ? countOf(size, 'clash', 'clashes') : 'No clashes'} on ${dayText(values.to)}`}
        {later > 0 && `, ${later} on later days`}
      </Text>
    )
  );
};

// `to` is the day that it was dragged to, if it was.
export const MoveDaySheet = ({day, to, personId, visits, onMoved, onClose}) => {
  const {zone, today, jobs, people} = useBoard();
  const write = useVisitWrites();
  const noteCalls = useNoteCalls();
  const restOf = useRestOf();

  const onDay = visitsStartingOn(visits, day, zone);
  const {workingDaysFor} = useWorkingWeek();
  const nextDay = nextWorkingDay(day, workingDaysFor([personId]));
  const working = people.all.filter(
    ({id}) => id === personId || onDay.some(visit => visit.assigneeId === id),
  );
  const offered = ({who}) =>
    onDay.filter(visit => !who || visit.assigneeId === who);
  const moving = values =>
    offered(values).filter(visit => !values.staying.includes(visit.id));
  const schema = values =>
    recordOf({
      to: DAY.notOneOf([day], 'Choose another day.'),
      staying: field(
        {},
        {fault: () => !moving(values).length && 'There is no visit to move.'},
      ),
    });

  const move = async values => {
    const change = moving(values).map(visit => [
      visit,
      onAnotherDay(visit, values.to, zone),
    ]);
    const rest = values.pushesRest ? restOf(moving(values), values.to) : [];
    // A visit that someone has taken off this day meanwhile stays where they put it.
    const undo = await write({
      change: [...change, ...rest],
      givesWay: () => true,
    });
    await showingFailure(() => noteCalls(change));
    const summary = `${countOf(change.length, 'visit')} moved to ${dayText(values.to)}`;
    onClose();
    afterClosing(() => onMoved({summary, undo}));
  };

  return (
    <FormSheet
      title="Move this day"
      subtitle={`${dayText(day)}. Times and people stay.`}
      initialValues={{
        who: personId,
        pushesRest: true,
        to: to ?? (nextDay < today ? today : nextDay),
        staying: onDay
          .filter(visit => isFinished(visit, jobs.get(visit.jobId)))
          .map(visit => visit.id),
      }}
      schema={schema}
      submitLabel="Move"
      summary={<ClashCount movingOf={moving} visits={visits} />}
      onSubmit={move}
      onClose={onClose}>
      {({values}) => (
        <>
          <PickerField
            name="who"
            label="Whose visits"
            options={[EVERYONE, ...working.map(personOption)]}
          />
          <DateField
            name="to"
            label="Move to"
            hint={pastDayHint(values.to, today)}
          />
          <VisitChecklist
            offered={offered(values)}
            moving={moving(values)}
            visits={visits}
          />
          <PushRest moving={moving(values)} />
        </>
      )}
    </FormSheet>
  );
};
