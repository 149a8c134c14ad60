// The card at the top of a job: how it stands, where and when it is, who goes and the quote.
import {useNavigation} from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {
  Avatar,
  Button,
  Card,
  Divider,
  Fact,
  Row,
  Text,
  UnsentPill,
  ValueLine,
} from '~components/kit';
import {formatInstant} from '~domain/calendar/calendar';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {isPositive} from '~domain/money/money';
import {useAccount} from '~hooks/useAccount';
import {useMoney} from '~hooks/useMoney';
import {usePeople} from '~hooks/usePeople';
import {useIsUnsent, useRelated} from '~hooks/useRecords';
import {AddressLine} from '../sites/SiteDetails';
import {BillingFact, useBillingWords} from './BillingFact';
import {useNextVisit} from './useNextVisit';

// A longer title may be cut short in the header, so it is given in full here.
const HEADER_LETTERS = 32;

const Crew = ({ids}) => {
  const people = usePeople();
  return (
    <Row wrap role="group" aria-label="Assigned to" style={CREW_GAPS}>
      {ids.map(people.get).map(({id, name, colorKey}) => (
        <Row key={id} gap={6} style={SHRINKING}>
          <Avatar {...{name, colorKey}} size={28} />
          <Text variant="label" style={SHRINKING}>
            {name}
          </Text>
        </Row>
      ))}
      {!ids.length && (
        <Text variant="small" color="muted">
          Nobody is assigned
        </Text>
      )}
    </Row>
  );
};

export const JobSummary = ({job}) => {
  const {business, can, canChange} = useAccount();
  const {navigate} = useNavigation();
  const money = useMoney();
  const hasQuotes = useRelated('quotes', 'jobId', job.id).length > 0;
  const unsent = useIsUnsent(job.id);
  const nextVisit = useNextVisit(job);
  const billing = useBillingWords(job);

  return (
    <Card label="Summary">
      <Row wrap spread>
        <Row>
          <JobStatusPill job={job} />
          {unsent && <UnsentPill />}
        </Row>
        {canChange('runJobs') && (
          <Button
            variant="link"
            icon={Pencil}
            label="Edit"
            style={IN_CORNER}
            onPress={() => navigate('JobForm', {id: job.id})}
          />
        )}
      </Row>
      {job.title.length > HEADER_LETTERS && (
        <Text variant="subheading">{job.title}</Text>
      )}
      {!!job.description && <Text selectable>{job.description}</Text>}
      {/* A site's own card has the address. */}
      <AddressLine address={!job.siteId && job.address} />
      <Fact icon={Calendar}>
        {nextVisit?.when ?? (isOpenJob(job) && 'No visit coming up')}
      </Fact>
      <Fact icon={StickyNote} color="text">
        {nextVisit?.notes}
      </Fact>
      <Fact icon={CircleCheck}>
        {job.completedAt &&
          `Completed ${formatInstant(job.completedAt, business.timeZone, 'MMM D, YYYY')}`}
      </Fact>
      <BillingFact {...billing} />
      <Crew ids={job.assigneeIds} />
      {can('billing') && (
        <>
          <Divider />
          <ValueLine
            label="Quoted"
            value={
              isPositive(job.quotedAmount)
                ? money(job.quotedAmount)
                : hasQuotes
                  ? 'Not agreed yet'
                  : 'No quote'
            }
          />
        </>
      )}
    </Card>
  );
};

const CREW_GAPS = {columnGap: 14};
const SHRINKING = {flexShrink: 1};
const IN_CORNER = {marginVertical: -10, marginRight: -10};
