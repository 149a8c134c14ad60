// A period's figures, their chart, and each job's profit.
import {useMemo, useState} from 'react';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  Banner,
  ErrorState,
  List,
  LoadingState,
  Page,
  Row,
  Stack,
} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {useLayout} from '~hooks/useLayout';
import {useToday} from '~hooks/useNow';
import {useBusiness} from '~hooks/useRecords';
import {useQueue, useSyncStatus} from '~hooks/useSyncStatus';
import {hasEnded, jobsInOrder} from './asShown';
import {ExportsButton} from '../exports/ExportsButton';
import {JobProfitHeading, JobProfitRow, useJobTable} from './JobProfitRow';
import {periodAround} from './periodChoice';
import {PeriodPicker} from './PeriodPicker';
import {ReportChart} from './ReportChart';
import {
  ReportCategories,
  ReportFigures,
  ReportProjection,
  rowsPlace,
} from './ReportFigures';
import {useReport} from './useReport';

const NEVER_OPENED =
  'A period needs a connection the first time that it is opened, unless it lies within the last three months.';

// Says so whenever the figures may be behind.
const Freshness = ({report, error, refresh, countsUnsent}) => {
  const {timeZone} = useBusiness();
  const {offline} = useSyncStatus();
  const {waiting} = useQueue();
  const notes = [
    (error || offline) &&
      `Figures as of ${formatInstant(report.asOf, timeZone, 'MMM D, h:mm A')}.`,
    !countsUnsent && waiting.length > 0 && 'Unsent work is not counted yet.',
  ].filter(Boolean);
  return (
    notes.length > 0 && (
      <Banner
        tone="info"
        message={notes.join(' ')}
        action={error && {label: 'Retry', onPress: refresh}}
      />
    )
  );
};

const ReportBody = ({order, onOrder, ...reading}) => {
  const {navigate} = useNavigation();
  const {report, refresh} = reading;
  const today = useToday();
  const abreast = useLayout().columns > 1;
  const Pair = abreast ? Row : Stack;
  const table = useJobTable(report);
  const lines = useMemo(
    () => jobsInOrder(report.jobs, order),
    [report.jobs, order],
  );
  const openerOf = id => () =>
    id
      ? navigate('Job', {id})
      : navigate(...rowsPlace(report, {figure: 'profit', noJob: 'true'}));
  return (
    <List
      data={lines}
      keyExtractor={line => String(line.jobId)}
      gap={8}
      onRefresh={refresh}
      renderRow={line => (
        <JobProfitRow {...{line, table}} onPress={openerOf(line.jobId)} />
      )}
      header={
        <>
          <Freshness {...reading} />
          <ReportFigures report={report} />
          <ReportChart {...{report, today}} />
          <Pair gap={12} align={abreast ? 'flex-start' : 'stretch'}>
            {!hasEnded(report, today) && (
              <ReportProjection report={report} grow={abreast} />
            )}
            <ReportCategories report={report} grow={abreast} />
          </Pair>
          <JobProfitHeading
            {...{table, order}}
            onOrder={lines.length > 2 && onOrder}
          />
        </>
      }
      footer={
        report.jobs.length > 1 ? (
          <JobProfitRow
            fill="band"
            line={{...report, title: 'Total'}}
            table={table}
          />
        ) : null
      }
    />
  );
};

const Report = ({period, ...sorting}) => {
  const reading = useReport(period, {enabled: useIsFocused()});
  const {report, error, refresh} = reading;
  if (report) {
    return <ReportBody {...reading} {...sorting} />;
  }
  return error ? (
    <ErrorState
      message={error.code === 'offline' ? NEVER_OPENED : error.message}
      onRetry={refresh}
    />
  ) : (
    <LoadingState message="Adding up…" />
  );
};

export const ReportsPage = () => {
  const today = useToday();
  const [chosen, setChosen] = useState(null);
  const [order, setOrder] = useState('best');
  const period = chosen ?? periodAround('month', today);
  return (
    <Page
      title="Reports"
      subtitle="Revenue, costs and profit"
      scroll={false}
      maxWidth={1000}
      actions={<ExportsButton period={period} />}
      toolbar={<PeriodPicker period={period} onChange={setChosen} />}>
      <Report
        key={period.from + period.to}
        period={period}
        order={order}
        onOrder={setOrder}
      />
    </Page>
  );
};
