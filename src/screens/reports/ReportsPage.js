// A period's figures, their chart, and each job's profit.
import {useState} from 'react';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {Banner, ErrorState, List, LoadingState, Page} from '~components/kit';
import {formatInstant} from '~domain/calendar';
import {useToday} from '~hooks/useNow';
import {useBusiness} from '~hooks/useRecords';
import {useReport} from '~hooks/useReport';
import {useQueue, useSyncStatus} from '~hooks/useSyncStatus';
import {JobProfitHeading, JobProfitRow} from './JobProfitRow';
import {periodAround} from './periodChoice';
import {PeriodPicker} from './PeriodPicker';
import {ReportChart} from './ReportChart';
import {ReportFigures, ReportProjection} from './ReportFigures';

const NEVER_OPENED =
  'A period needs a connection the first time that it is opened. After that it can be read offline.';

// Says so whenever the figures may be behind.
const Freshness = ({report, error, refresh}) => {
  const {timeZone} = useBusiness();
  const {offline} = useSyncStatus();
  const notes = [
    (error || offline) &&
      `Figures as of ${formatInstant(report.asOf, timeZone, 'MMM D, h:mm A')}.`,
    useQueue().waiting.length > 0 && 'Unsent work is not counted yet.',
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

const Report = ({period}) => {
  const navigation = useNavigation();
  const {report, error, refresh} = useReport(period, {enabled: useIsFocused()});
  if (!report) {
    return error ? (
      <ErrorState
        message={error.code === 'offline' ? NEVER_OPENED : error.message}
        onRetry={refresh}
      />
    ) : (
      <LoadingState message="Adding up…" />
    );
  }
  const openerOf = id =>
    id ? () => navigation.navigate('Job', {id}) : undefined;
  return (
    <List
      data={report.jobs}
      keyExtractor={line => String(line.jobId)}
      gap={8}
      onRefresh={refresh}
      renderRow={line => (
        <JobProfitRow line={line} onPress={openerOf(line.jobId)} />
      )}
      header={
        <>
          <Freshness {...{report, error, refresh}} />
          <ReportFigures report={report} />
          <ReportProjection report={report} />
          <ReportChart report={report} />
          <JobProfitHeading />
        </>
      }
    />
  );
};

const ReportsPage = () => {
  const today = useToday();
  const [chosen, setChosen] = useState(null);
  const period = chosen ?? periodAround('month', today);
  return (
    <Page
      title="Reports"
      subtitle="Revenue, costs and profit"
      scroll={false}
      maxWidth={1000}
      toolbar={<PeriodPicker period={period} onChange={setChosen} />}>
      <Report key={period.from + period.to} period={period} />
    </Page>
  );
};

export default ReportsPage;
