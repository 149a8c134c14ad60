// Says when a draft bills work that has since been corrected, moved or deleted.
import {useMemo, useState} from 'react';
import {Banner} from '~components/kit';
import {asRecordedNow} from '~domain/billing/unbilledWork';
import {useTables} from '~hooks/useRecords';
import {useChangeLines} from '../lines/useLineEdits';

export const ChangedWorkNotice = ({draft, action}) => {
  const tables = useTables();
  const names = useMemo(() => {
    const now = asRecordedNow(draft, tables);
    return draft.lines
      .filter(line => now(line) !== line)
      .map(({description}) => `“${description.split('\n')[0]}”`);
  }, [draft, tables]);
  return (
    names.length > 0 && (
      <Banner
        message={`What the job has on record no longer matches ${names[0]}${names.length > 1 ? ` and ${names.length - 1} more` : ''}.`}
        action={action}
      />
    )
  );
};

// For the editor of a stored draft.
export const ChangedWork = ({draft}) => {
  const tables = useTables();
  const change = useChangeLines();
  const [isMatched, setMatched] = useState(false);
  const match = () => {
    change(lines => lines.flatMap(asRecordedNow(draft, tables)));
    setMatched(true);
  };
  return (
    !isMatched && (
      <ChangedWorkNotice
        draft={draft}
        action={{label: 'Match the job', onPress: match}}
      />
    )
  );
};
