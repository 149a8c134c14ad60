// A job's first tab. A technician gets it with no money and nothing to edit.
import {useNavigation} from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import {ContactButtons} from '~components/customers/ContactButtons';
import {CaptureBar} from '~components/documents/CaptureBar';
import {JobTabBody} from '~components/jobs/JobTabBody';
import {Button, Card, Fact, ListRow, TitledCard} from '~components/kit';
import {formatPhone, phoneOf} from '~domain/contacts/phoneNumbers';
import {formatPin, pinOf} from '~domain/jobs/coordinates';
import {isOpenJob} from '~domain/jobs/jobStatus';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useRecord} from '~hooks/useRecords';
import {canShowMap, PinMap} from '~native/PinMap';
import {QuoteStep} from '../quotes/JobQuotes';
import {JobSite} from '../sites/JobSite';
import {JobWork} from '../work/JobWork';
import {WrapUpCards} from '../work/WrapUpCards';
import {JobSummary} from './JobSummary';
import {NextSteps} from './NextSteps';

const JobCustomer = ({customer}) => {
  const {business, can} = useAccount();
  const {navigate} = useNavigation();
  const {id, name, phoneE164} = customer;
  return (
    <Card label="Customer">
      <ListRow
        icon={User}
        title={name}
        subtitle={phoneE164 && formatPhone(phoneOf(customer), business.country)}
        onPress={can('runJobs') && (() => navigate('Customer', {id}))}
      />
      <ContactButtons customer={customer} />
    </Card>
  );
};

const JobPlace = ({job, site, editable}) => {
  const {navigate} = useNavigation();
  const {customerId} = job;
  const address = !site && job.address;
  const pin = pinOf(job);
  const link = editable && {
    label: pin ? 'Move pin' : 'Set a pin',
    onPress: () => navigate('JobPin', {id: job.id}),
  };
  return (
    !!(pin || editable) && (
      <TitledCard title="Location" link={link}>
        {pin && canShowMap() && <PinMap pin={pin} centre={pin} height={180} />}
        <Fact icon={Crosshair}>
          {pin ? formatPin(pin) : editable && 'No pin on the map yet'}
        </Fact>
        {editable && !!address && isOpenJob(job) && (
          <Button
            variant="link"
            icon={KeyRound}
            label="Add a site contact or notes"
            onPress={() => navigate('SiteForm', {customerId, address})}
          />
        )}
      </TitledCard>
    )
  );
};

export const JobOverview = ({job}) => {
  const {canChange} = useAccount();
  const {short} = useLayout();
  const editable = canChange('runJobs');
  // A phone on its side has no height to spare for a pinned bar.
  const capture = canChange('work') && (
    <CaptureBar place={{jobId: job.id}} main={!editable} />
  );
  const customer = useRecord('customers', job.customerId);
  const site = useRecord('sites', job.siteId);
  return (
    <JobTabBody footer={!short && capture}>
      <JobSummary job={job} />
      <WrapUpCards job={job} />
      {canChange('billing') && <QuoteStep job={job} />}
      {editable && <NextSteps job={job} />}
      {short && capture}
      {site && <JobSite {...{job, site}} />}
      <JobWork job={job} />
      {customer && <JobCustomer customer={customer} />}
      <JobPlace {...{job, site, editable}} />
    </JobTabBody>
  );
};
