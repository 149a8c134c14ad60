// Keeps the phone's reminders in step with the member's visits, and opens the job when one is tapped.
import {useEffect, useMemo, useRef} from 'react';
import Bell from 'lucide-react-native/icons/bell';
import {confirmAction, showingFailure} from '~components/kit';
import {planReminders} from '~domain/schedule/reminders';
import {useAccount} from '~hooks/useAccount';
import {useNow, useReadNow} from '~hooks/useNow';
import {usePreference} from '~hooks/usePreference';
import {useRelated, useTable} from '~hooks/useRecords';
import {reminders} from '~native/reminders';
import {openScreen} from '~routes/navigation';
import {REMINDERS_HELD} from '~utils/reminderChoices';
import {useClearingAtSignOut} from './useClearingAtSignOut';
import {useReminderChoices} from './useReminderChoices';

const OFFER = {
  icon: Bell,
  title: 'Remind you before your visits?',
  message:
    'This phone can tell you 30 minutes ahead, even with no signal. You can change the time in your settings.',
  action: 'Remind me',
  cancel: 'No thanks',
};

const usePlan = (leadMinutes, held) => {
  const {memberId, business} = useAccount();
  const visits = useRelated('visits', 'assigneeId', memberId);
  const jobs = useTable('jobs');
  const now = useNow();
  const {timeZone} = business;
  return useMemo(
    () => planReminders({visits, jobs, leadMinutes, held, now, timeZone}),
    [visits, jobs, leadMinutes, held, now, timeZone],
  );
};

const KeepReminders = () => {
  const now = useReadNow();
  const {on, turn, leadMinutes, access} = useReminderChoices();
  const [held, setHeld] = usePreference(...REMINDERS_HELD);
  const plan = usePlan(leadMinutes, held);
  const offered = useRef(false);

  // As text, so that a change to other records does not set every alarm again.
  const wanted = JSON.stringify(on ? plan : []);
  useEffect(() => {
    if (access) {
      const planned = JSON.parse(wanted);
      showingFailure(() => reminders.hold(planned, now));
      setHeld(access.allowed ? planned.map(({id}) => id) : []);
    }
  }, [wanted, access, now, setHeld]);

  useClearingAtSignOut();

  useEffect(() => reminders.onTap(id => openScreen('Job', {id})), []);

  useEffect(() => {
    if (on === null && plan.length && !offered.current) {
      offered.current = true;
      showingFailure(async () => turn(await confirmAction(OFFER)));
    }
  });

  return null;
};

export const ReminderWorker = () => reminders && <KeepReminders />;
