// Everything that can be done to one visit, by taps.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import {ActionSheet, PickerPanel, showingFailure} from '~components/kit';
import {isRepeating, thisAndFollowing} from '~domain/schedule/repeats';
import {repeatText, whenText} from '~domain/schedule/wording';
import {usePeople} from '~hooks/usePeople';
import {useBusiness, useRecord} from '~hooks/useRecords';
import {deleteVisit} from '../deleteVisit';
import {personOption} from '../personOption';
import {useNoToast} from '../useNoToast';
import {useOverlapText} from '../useOverlapText';
import {useScheduledVisits} from '../useScheduledVisits';
import {useVisitWrites} from '../useVisitWrites';
import {ExtendSheet} from './ExtendSheet';

const Menu = ({visit, step, onStep}) => {
  const navigation = useNavigation();
  const {timeZone} = useBusiness();
  const job = useRecord('jobs', visit.jobId);
  const visits = useScheduledVisits();
  const overlapText = useOverlapText(visits);
  const people = usePeople();
  const write = useVisitWrites();
  useNoToast();
  const close = () => onStep(null);

  const handTo = assigneeId => {
    const handed = {...visit, assigneeId};
    const told = [
      `Handed to ${people.get(assigneeId).name}`,
      overlapText(handed),
    ];
    return write({change: [[visit, handed]]}, told.filter(Boolean).join('. '));
  };

  if (step === 'extend') {
    return (
      <ExtendSheet
        last={thisAndFollowing(visit, visits).pop() ?? visit}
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
        people.bookable.some(({id}) => id !== visit.assigneeId) && {
          label: 'Hand to someone else',
          icon: UserRound,
          onPress: () => onStep('hand'),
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
          onPress: () => write({remove: [visit]}, 'Visit skipped'),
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
          onPress: () => deleteVisit(visit, visits, write),
        },
      ]}
    />
  );
};

// Gives `[menu, show]`. Draw `menu`; `show({id})` opens it, and `step: 'extend'` skips ahead.
export const useVisitMenu = () => {
  const [{id, step = 'actions'}, show] = useState({});
  const visit = useRecord('visits', step && id);
  return [
    visit && (
      <Menu visit={visit} step={step} onStep={next => show({id, step: next})} />
    ),
    show,
  ];
};
