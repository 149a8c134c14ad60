// A period's expenses, on every job or on none. A technician sees their own.
import {useMemo, useState} from 'react';
import {Chips, Page} from '~components/kit';
import {OlderRecords} from '~components/records/OlderRecords';
import {isWithin} from '~domain/financials/periods';
import {dayField} from '~domain/schemas/fields';
import {useAccount} from '~hooks/useAccount';
import {useToday} from '~hooks/useNow';
import {useOlderRecords} from '~hooks/useOlderRecords';
import {useTable} from '~hooks/useRecords';
import {periodAround} from '~screens/reports/periodChoice';
import {PeriodPicker} from '~screens/reports/PeriodPicker';
import {useIsHeld} from '~screens/reports/useReport';
import {CostList} from './Costs';

const Expenses = ({day}) => {
  const {can} = useAccount();
  const today = useToday();
  const [chosen, choose] = useState(null);
  const [noJob, setNoJob] = useState(false);
  const period = chosen ?? periodAround('month', day ?? today);
  const {from, to} = period;
  const held = useIsHeld(period);
  const older = useOlderRecords('expenses', {from, to}, {enabled: !held});
  const table = useTable('expenses');
  const [all, loose] = useMemo(() => {
    const within = table.all.filter(({date}) => isWithin(date, {from, to}));
    return [within, within.filter(({jobId}) => !jobId)];
  }, [table, from, to]);
  const partial = !held && !!(older.loading || older.error || older.hasMore);

  return (
    <Page
      scroll={false}
      title="Expenses"
      subtitle={
        can('runJobs') ? 'With a job or without' : 'What you have spent'
      }
      toolbar={
        <PeriodPicker
          period={period}
          onChange={choose}
          submitLabel="Show expenses"
        />
      }>
      <CostList
        jobId={null}
        expenses={noJob ? loose : all}
        partial={partial}
        emptyTitle="No expenses in this period"
        header={
          all.length > 0 && (
            <Chips
              label="Show"
              value={noJob}
              onChange={setNoJob}
              options={[
                {value: false, label: 'All', count: all.length},
                {value: true, label: 'No job', count: loose.length},
              ]}
            />
          )
        }
        footer={held ? null : <OlderRecords kind="expenses" older={older} />}
      />
    </Page>
  );
};

// It opens on the month of `day`, if that is given.
export const ExpensesPage = ({route: {params}}) => {
  const day = dayField().isValidSync(params?.day) ? params?.day : undefined;
  return <Expenses key={day} day={day} />;
};
