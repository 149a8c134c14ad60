// What a job's report always has.
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Signature from 'lucide-react-native/icons/signature';
import User from 'lucide-react-native/icons/user';
import {Fact, TitledCard} from '~components/kit';
import {useNow} from '~hooks/useNow';
import {useRelated} from '~hooks/useRecords';
import {countOf} from '~utils/countOf';

export const ReportSummary = ({job, customer, signatures}) => {
  const now = useNow();
  const visits = useRelated('visits', 'jobId', job.id).filter(
    ({startAt}) => startAt <= now,
  );
  const items = useRelated('checklistItems', 'jobId', job.id);
  const ticked = items.filter(({done}) => done);
  const signers = [...new Set(signatures.map(({signedBy}) => signedBy))];
  return (
    <TitledCard title="In the report">
      <Fact icon={User} color="text">
        {[customer.name, job.address].filter(Boolean).join(' · ')}
      </Fact>
      <Fact icon={CalendarCheck} color="text">
        {visits.length > 0 && countOf(visits.length, 'visit')}
      </Fact>
      <Fact icon={ListChecks} color="text">
        {items.length > 0 &&
          `The checklist, ${ticked.length} of ${items.length} done`}
      </Fact>
      <Fact icon={Signature} color={signers.length ? 'text' : 'muted'}>
        {signers.length ? `Signed by ${signers.join(' and ')}` : 'Not signed'}
      </Fact>
      <Fact icon={Lock}>
        Prices, receipts and office-only items are never in it.
      </Fact>
    </TitledCard>
  );
};
