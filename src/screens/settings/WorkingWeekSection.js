// The business's first day, working days and hours.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {
  Button,
  FormSheet,
  PickerField,
  showToast,
  TimeField,
  TitledCard,
  ValueLine,
} from '~components/kit';
import {WEEKDAY_NAMES, weekdaysFrom} from '~domain/calendar/calendar';
import {WEEK_FIELDS} from '~domain/records/business/weekFields';
import {schemaFrom} from '~domain/records/fieldTypes';
import {shortClockText} from '~domain/schedule/wording';
import {workingHoursOf} from '~domain/schedule/workingWeek';
import {useAccount} from '~hooks/useAccount';
import {useSave} from '~hooks/useSave';
import {editStep} from '~utils/steps';

const SCHEMA = schemaFrom(WEEK_FIELDS);

const optionsFrom = first =>
  weekdaysFrom(first).map(value => ({value, label: WEEKDAY_NAMES[value]}));

const shortOptionsFrom = first =>
  optionsFrom(first).map(day => ({...day, label: day.label.slice(0, 3)}));

const WorkingWeekSheet = ({business, onClose}) => {
  const save = useSave();
  const [opened] = useState(() => SCHEMA.cast(business));

  const submit = async ({workStartsAt, workEndsAt, ...days}) => {
    const hours = (workStartsAt !== opened.workStartsAt ||
      workEndsAt !== opened.workEndsAt) && {workStartsAt, workEndsAt};
    // Both ends travel together, or two people's edits could leave an end before its start.
    const step = editStep(
      'business',
      business.id,
      {weekStartsOn: opened.weekStartsOn, workDays: opened.workDays},
      {...days, ...hours},
    );
    await save([step && {...step, basedOn: opened}]);
    onClose();
    showToast('Working week saved');
  };

  return (
    <FormSheet
      title="Working week"
      initialValues={opened}
      schema={SCHEMA}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}>
      <PickerField
        name="weekStartsOn"
        label="Week starts on"
        hint="For the schedule, the time clock and timesheets."
        options={optionsFrom('sunday')}
      />
      <PickerField
        multiple
        name="workDays"
        label="Working days"
        options={shortOptionsFrom(opened.weekStartsOn)}
      />
      <TimeField name="workStartsAt" label="Work starts" />
      <TimeField name="workEndsAt" label="Work ends" />
    </FormSheet>
  );
};

export const WorkingWeekSection = () => {
  const navigation = useNavigation();
  const {business, canChange} = useAccount();
  const [editing, setEditing] = useState(false);
  const {from, to} = workingHoursOf(business);
  return (
    <TitledCard
      title="Working week"
      link={
        canChange('manageBusiness') && {
          label: 'Change',
          onPress: () => setEditing(true),
        }
      }>
      <ValueLine
        label="Starts on"
        value={WEEKDAY_NAMES[business.weekStartsOn]}
      />
      <ValueLine
        label="Working days"
        value={shortOptionsFrom(business.weekStartsOn)
          .filter(({value}) => business.workDays.includes(value))
          .map(({label}) => label)
          .join(', ')}
      />
      <ValueLine
        label="Hours"
        value={`${shortClockText(from)} – ${shortClockText(to)}`}
      />
      <Button
        variant="outline"
        icon={CalendarOff}
        label="Time off and closed days"
        onPress={() => navigation.navigate('TimeOff')}
      />
      {editing && (
        <WorkingWeekSheet
          business={business}
          onClose={() => setEditing(false)}
        />
      )}
    </TitledCard>
  );
};
