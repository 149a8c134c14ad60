// The first day of the working set. Whatever was made since then is on this device.
import {recentSince} from '~domain/records/workingSet';
import {useClock} from './useNow';

export const useHeldSince = () => useClock(recentSince);
