// The job's Schedule tab: its coming visits, then its past ones.
import {useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import {JobTabBody} from '~components/jobs/JobTabBody';
import {Banner, BlankState, Button, List, Text} from '~components/kit';
import {dayOf, formatDay} from '~domain/calendar/calendar';
import {overlappingIds} from '~domain/schedule/overlaps';
import {dueDayOf, isService} from '~domain/schedule/repeats';
import {seriesToExtend} from '~domain/schedule/toBook';
import {byStart, hoursOf} from '~domain/schedule/wallTime';
import {dayText, hoursText, whenText} from '~domain/schedule/wording';
import {useAccount} from '~hooks/useAccount';
import {useNow} from '~hooks/useNow';
import {usePeople} from '~hooks/usePeople';
import {useRelated} from '~hooks/useRecords';
import {useVisitChanges} from '~hooks/useVisitChanges';
import {countOf} from '~utils/countOf';
import {useVisitMenu} from './sheets/VisitMenu';
import {VisitCard} from './tiles/VisitCard';
import {useScheduledVisits} from './useScheduledVisits';

const section = (name, visits) =>
  visits.length
    ? [
        {
          id: name,
          heading: `${name} · ${countOf(visits.length, 'visit')} · ${hoursText(hoursOf(visits))}`,
        },
        ...visits,
      ]
    : [];

export const JobVisits = ({job}) => {
  const navigation = useNavigation();
  const {business, canChange} = useAccount();
  const zone = business.timeZone;
  const own = useRelated('visits', 'jobId', job.id);
  const all = useScheduledVisits();
  const overlapping = useMemo(() => overlappingIds(all), [all]);
  const people = usePeople();
  const {labelOf} = useVisitChanges();
  const now = useNow();
  const [menu, showMenu] = useVisitMenu();
  const cancelled = job.status === 'cancelled';
  const editable = canChange('runJobs') && !cancelled;

  const visits = [...own].sort(byStart);
  const rows = [
    ...section(
      cancelled ? 'Cancelled' : 'Coming',
      visits.filter(visit => visit.endAt > now),
    ),
    ...section('Past', visits.filter(visit => visit.endAt <= now).reverse()),
  ];
  const endings = seriesToExtend(editable ? [job] : [], () => own, now).map(
    last => (
      <Banner
        key={last.id}
        tone="info"
        icon={Repeat}
        message={
          isService(last.repeat)
            ? `The next service is due in ${formatDay(dueDayOf(last.repeat), 'MMMM YYYY')}`
            : `The last repeat is on ${dayText(dayOf(last.startAt, zone))}`
        }
        action={{
          label: isService(last.repeat) ? 'Book' : 'Extend',
          onPress: () => showMenu({id: last.id, step: 'extend'}),
        }}
      />
    ),
  );

  const open = visit =>
    editable
      ? navigation.navigate('VisitForm', {id: visit.id})
      : navigation.navigate('Schedule', {day: dayOf(visit.startAt, zone)});

  const renderRow = row =>
    row.heading ? (
      <Text role="heading" aria-level={2} variant="label" color="muted">
        {row.heading}
      </Text>
    ) : (
      <VisitCard
        visit={row}
        when={whenText(row, zone, dayOf(now, zone))}
        person={people.get(row.assigneeId)}
        overlaps={overlapping.has(row.id)}
        change={cancelled ? undefined : labelOf(row.id)}
        onPress={cancelled ? undefined : () => open(row)}
        onMenu={editable && (() => showMenu({id: row.id}))}
      />
    );

  return (
    <JobTabBody
      scroll={false}
      footer={
        editable && (
          <Button
            variant="main"
            icon={CalendarPlus}
            label="Book a visit"
            onPress={() => navigation.navigate('VisitForm', {jobId: job.id})}
          />
        )
      }>
      <List
        data={rows}
        getItemType={row => (row.heading ? 'heading' : 'visit')}
        renderRow={renderRow}
        header={endings.length ? endings : undefined}
        empty={
          <BlankState
            icon={CalendarPlus}
            title="No visits yet"
            message={
              editable
                ? 'Book a visit to put this job on the schedule.'
                : 'Visits show here once they are booked.'
            }
          />
        }
      />
      {menu}
    </JobTabBody>
  );
};
