// Everything that can be done to a visit and its booking, by taps.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {
  ActionSheet,
  afterClosing,
  PickerPanel,
  showingFailure,
} from '~components/kit';
import {planRemoval} from '~domain/schedule/bookingEdits';
import {isRepeating} from '~domain/schedule/repeats';
import {isRun} from '~domain/schedule/runs';
import {inScope} from '~domain/schedule/wholeBooking';
import {repeatText, whenText} from '~domain/schedule/wording';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {personOption} from '../personOption';
import {TellSheet} from '../tell/TellSheet';
import {useNoToast} from '../useNoToast';
import {useOverlapText} from '../useOverlapText';
import {useBooking} from '../usePlanning';
import {useScheduledVisits} from '../useScheduledVisits';
import {useVisitWrites} from '../useVisitWrites';
import {ExtendSheet, MoreDaysSheet} from './ExtendSheet';
import {PutBackSheet} from './PutBackSheet';
import {DeleteSheet, HandOverSheet} from './ScopeSheets';

const SHEETS = {
  putBack: PutBackSheet,
  moreDays: MoreDaysSheet,
  extend: ExtendSheet,
  handOver: HandOverSheet,
  delete: DeleteSheet,
  tell: TellSheet,
};

const Menu = ({visit, step, details, onStep}) => {
  const navigation = useNavigation();
  const {timeZone} = useBusiness();
  const job = useRecord('jobs', visit.jobId);
  const visits = useScheduledVisits();
  const overlapText = useOverlapText(visits);
  const people = usePeople();
  const write = useVisitWrites();
  useNoToast();
  const close = () => onStep(null);
  const booking = useBooking(visit);
  const isAlone = scope => inScope(visit, booking, scope, timeZone).length < 2;
  const hasDays = isRun(booking, timeZone);

  const removeOne = told =>
    write(planRemoval(visit, booking, {}, {zone: timeZone}), told);

  const handTo = assigneeId => {
    if (assigneeId !== visit.assigneeId && !isAlone({reach: 'all'})) {
      return afterClosing(() => onStep('handOver', {assigneeId}));
    }
    const handed = {...visit, assigneeId};
    const told = [
      `Handed to ${people.get(assigneeId).name}`,
      overlapText(handed),
    ];
    return write({change: [[visit, handed]]}, told.filter(Boolean).join('. '));
  };

  const StepSheet = SHEETS[step];
  if (StepSheet) {
    return (
      <StepSheet
        {...{visit, booking, ...details}}
        subtitle={job?.title}
        onClose={close}
      />
    );
  }
  if (step === 'hand') {
    return (
      <PickerPanel
        title="Hand to"
        options={people.bookable.map(person => ({
          ...personOption(person),
          detail: overlapText({...visit, assigneeId: person.id}) || 'Free',
        }))}
        value={visit.assigneeId}
        onChange={id => showingFailure(() => handTo(id))}
        onClose={close}
      />
    );
  }
  return (
    <ActionSheet
      title={job?.title}
      subtitle={`${whenText(visit, timeZone)} · ${people.get(visit.assigneeId).name}`}
      onClose={close}
      actions={[
        {
          label: 'Edit visit',
          detail: 'Day, time, length and notes',
          icon: CalendarClock,
          onPress: () => navigation.navigate('VisitForm', {id: visit.id}),
        },
        hasDays && {
          label: 'Put back',
          detail: 'The job or the rest of it, over working days',
          icon: CloudRain,
          onPress: () => onStep('putBack'),
        },
        hasDays && {
          label: 'Add days',
          icon: CalendarRange,
          onPress: () => onStep('moreDays'),
        },
        people.bookable.some(({id}) => id !== visit.assigneeId) && {
          label: 'Hand to someone else',
          icon: UserRound,
          onPress: () => onStep('hand'),
        },
        {
          label: 'Tell the customer',
          detail: 'By text or email',
          icon: MessageSquare,
          onPress: () => onStep('tell'),
        },
        {
          label: 'Book another visit',
          icon: CalendarPlus,
          onPress: () =>
            navigation.navigate('VisitForm', {
              jobId: visit.jobId,
              assigneeId: visit.assigneeId,
            }),
        },
        isRepeating(visit) && {
          label: 'Skip this one',
          detail: 'The rest of the series stays',
          icon: SkipForward,
          onPress: () =>
            isAlone({crew: true})
              ? removeOne('Visit skipped')
              : onStep('delete', {crew: true}),
        },
        isRepeating(visit) && {
          label: 'Extend the series',
          detail: repeatText(visit.repeat),
          icon: Repeat,
          onPress: () => onStep('extend'),
        },
        {
          label: 'Delete visit',
          icon: Trash,
          danger: true,
          onPress: () =>
            booking.length > 1
              ? onStep('delete')
              : removeOne('1 visit deleted'),
        },
      ]}
    />
  );
};

// Gives `[menu, show]`. Draw `menu`; `show({id})` opens it, and `step: 'extend'` skips ahead.
export const useVisitMenu = () => {
  const [{id, step = 'actions', details}, show] = useState({});
  const visit = useRecord('visits', step && id);
  return [
    visit && (
      <Menu
        {...{visit, step, details}}
        onStep={(next, more) => show({id, step: next, details: more})}
      />
    ),
    show,
  ];
};
