// The member's reminder settings on this phone, and what the system allows.
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useQuery} from '@tanstack/react-query';
import {usePreference} from '~hooks/usePreference';
import {reminders} from '~native/reminders';

// `on` is null until they have been asked, and `access` undefined until it is read.
export const useReminderChoices = () => {
  const [on, setOn] = usePreference('remindersOn', null);
  const [leadMinutes, setLeadMinutes] = usePreference('reminderLead', 30);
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
