// Each person's next gaps of the visit's length. A tap takes the person and the time.
import {useMemo, useState} from 'react';
import {
  Avatar,
  Button,
  Chips,
  Row,
  Stack,
  Text,
  TitledCard,
  useForm,
} from '~components/kit';
import {dayOf} from '~domain/calendar/calendar';
import {minuteOfTime} from '~domain/schedule/wallTime';
import {clockText, lengthText, nearDayText} from '~domain/schedule/wording';
import {useNow} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useBusiness} from '~hooks/useRecords';
import {useWorkingWeek} from '../useWorkingWeek';
import {DAY} from './visitValues';

const SHOWN_AT_FIRST = 3;

const SlotsOf = ({person, ids, others, from, onTake}) => {
  const {values, setValues} = useForm();
  const {timeZone: zone} = useBusiness();
  const now = useNow();
  const {findFree} = useWorkingWeek();
  const {minutes} = values;
  const who = ids.join();
  const name = person?.name ?? 'Together';
  const slots = useMemo(() => {
    const busy = others.filter(visit => who.includes(visit.assigneeId));
    return findFree({memberIds: who.split(','), busy, day: from, minutes, now});
  }, [others, who, from, minutes, now, findFree]);

  const take = slot => {
    const [day, time] = slot.split(' ');
    onTake({day, from});
    setValues(typed => ({...typed, assigneeIds: ids, day, time}));
  };

  return (
    <Stack gap={0}>
      <Row>
        {person && <Avatar name={name} colorKey={person.colorKey} size={26} />}
        <Text grow variant="label" numberOfLines={1}>
          {slots.length ? name : `${name}: no gap in three months`}
        </Text>
      </Row>
      {slots.length > 0 && (
        <Chips
          label={`Free: ${name}`}
          options={slots.map(({day, time}) => ({
            value: `${day} ${time}`,
            label: `${nearDayText(day, dayOf(now, zone))} ${clockText(minuteOfTime(time))}`,
          }))}
          value={
            values.assigneeIds.join() === who && `${values.day} ${values.time}`
          }
          onChange={take}
        />
      )}
    </Stack>
  );
};

export const FreeSlots = ({others}) => {
  const {values, initialValues} = useForm();
  const {bookable} = usePeople();
  const [taken, onTake] = useState({});
  const [showAll, setShowAll] = useState(false);
  if (!(values.minutes > 0) || !DAY.isValidSync(values.day)) {
    return null;
  }
  // Taking a slot on a later day leaves the earlier ones on offer.
  const from = taken.day === values.day ? taken.from : values.day;
  const wasChosen = person => initialValues.assigneeIds.includes(person.id);
  const shown = [...bookable]
    .sort((a, b) => wasChosen(b) - wasChosen(a))
    .filter(
      ({id}, index) =>
        showAll || index < SHOWN_AT_FIRST || values.assigneeIds.includes(id),
    );

  return (
    <TitledCard title={`Next free for ${lengthText(values.minutes)}`}>
      {values.assigneeIds.length > 1 && (
        <SlotsOf ids={values.assigneeIds} {...{others, from, onTake}} />
      )}
      {shown.map(person => (
        <SlotsOf
          key={person.id}
          person={person}
          ids={[person.id]}
          {...{others, from, onTake}}
        />
      ))}
      {shown.length < bookable.length && (
        <Button
          variant="link"
          label={`Show ${bookable.length - shown.length} more`}
          onPress={() => setShowAll(true)}
        />
      )}
    </TitledCard>
  );
};
