// The calls to make after visits were moved.
import {useMemo} from 'react';
import {callsFor, callsToMake} from '~domain/schedule/calls';
import {useNow} from '~hooks/useNow';
import {useReadTables, useTable} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {createStep} from '~utils/steps';

const isOpen = call => !call.done;

export const useCallsToMake = (isListed = isOpen) => {
  const calls = useTable('calls');
  const visits = useTable('visits');
  const jobs = useTable('jobs');
  const sites = useTable('sites');
  const now = useNow();
  return useMemo(
    () => callsToMake(calls.all.filter(isListed), {visits, jobs, sites}, now),
    [calls, isListed, visits, jobs, sites, now],
  );
};

// Gives `note(change)`. It is a write of its own, so that an older server does not hold up the move.
export const useNoteCalls = () => {
  const save = useSave();
  const readTables = useReadTables();
  return change =>
    save(
      callsFor(change, readTables().calls.all).map(call =>
        createStep('calls', call),
      ),
    );
};
