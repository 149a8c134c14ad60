// The member's reminder settings on this phone, and what the system allows.
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import {usePreference} from '~hooks/usePreference';
import {reminders} from '~native/reminders';
import {REMINDER_LEAD, REMINDERS_ON} from '~utils/reminderChoices';

// `on` is null until they have been asked, and `access` undefined until it is read.
export const useReminderChoices = () => {
  const [on, setOn] = usePreference(...REMINDERS_ON);
  const [leadMinutes, setLeadMinutes] = usePreference(...REMINDER_LEAD);
  const {data: access, refetch} = useQuery({
    queryKey: ['reminderAccess'],
    queryFn: reminders.readAccess,
  });

  // Access is changed in the system's settings, while the app is behind them.
  useEffect(() => {
    const watch = AppState.addEventListener(
      'change',
      state => state === 'active' && refetch(),
    );
    return () => watch.remove();
  }, [refetch]);

  const turn = async wanted => {
    await setOn(wanted);
    if (wanted) {
      await reminders.askForAccess();
      await refetch();
    }
  };

  return {on, turn, leadMinutes, setLeadMinutes, access};
};
