// How much of a booking a change takes in: which days, and whose visits.
import {useRef} from 'react';
import {Chips, Field, useForm} from '~components/kit';
import {isRepeating} from '~domain/schedule/repeats';
import {daysIn, inScope, startDayOf} from '~domain/schedule/wholeBooking';
import {usePeople} from '~hooks/usePeople';
import {useBusiness} from '~hooks/useRecords';

export const ONLY_THIS = {reach: 'this', crew: false};

// A series' last visit has "the following" too: those that extending it would add.
const reachesOf = (visit, booking, reach, zone) => {
  const days = daysIn(booking, zone);
  const day = startDayOf(visit, zone);
  return [
    {value: 'this', label: 'Only this visit'},
    (isRepeating(visit) || day < days.at(-1) || reach === 'following') && {
      value: 'following',
      label: 'This and the following',
    },
    day > days[0] && {value: 'all', label: 'All'},
  ].filter(Boolean);
};

// The form holds `reach` and `crew`. `onChange(scope, values)` may give more values to go with them.
export const ScopeFields = ({
  visit,
  booking,
  label,
  asksCrew = true,
  onChange,
}) => {
  const {values, initialValues, setValues} = useForm();
  const {timeZone: zone} = useBusiness();
  const {shortName} = usePeople().get(visit.assigneeId);
  const isCrewChosen = useRef(false);
  const {reach, crew} = values;
  const set = scope =>
    setValues({...values, ...scope, ...onChange?.(scope, values)});

  const sizeFor = all =>
    inScope(visit, booking, {reach, crew: all}, zone).length;
  const reaches = reachesOf(visit, booking, initialValues.reach, zone);
  // Changing more than one day is meant for everyone, until the user says otherwise.
  const reachTo = next =>
    set({
      reach: next,
      crew: asksCrew && (isCrewChosen.current ? crew : crew || next !== 'this'),
    });
  const chooseCrew = next => {
    isCrewChosen.current = true;
    set({reach, crew: next});
  };

  return (
    <>
      {reaches.length > 1 && (
        <Field label={label}>
          <Chips
            wrap
            label={label}
            options={reaches}
            value={reach}
            onChange={reachTo}
          />
        </Field>
      )}
      {asksCrew && sizeFor(true) > sizeFor(false) && (
        <Field label="For">
          <Chips
            wrap
            label="For"
            options={[
              {value: true, label: 'The whole crew'},
              {value: false, label: `Only ${shortName}`},
            ]}
            value={crew}
            onChange={chooseCrew}
          />
        </Field>
      )}
    </>
  );
};
