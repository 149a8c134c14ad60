// A job's first tab. A technician gets it with no money and nothing to edit.
import {useNavigation} from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import {ContactButtons} from '~components/customers/ContactButtons';
import {CaptureBar} from '~components/documents/CaptureBar';
import {JobTabBody} from '~components/jobs/JobTabBody';
import {Card, Fact, ListRow, TitledCard} from '~components/kit';
import {formatPhone, phoneOf} from '~domain/contacts/phoneNumbers';
import {formatPin, pinOf} from '~domain/jobs/coordinates';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useRecord} from '~hooks/useRecords';
import {canShowMap, PinMap} from '~native/PinMap';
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

const JobPlace = ({job, editable}) => {
  const {navigate} = useNavigation();
  const pin = pinOf(job);
  const link = editable && {
    label: pin ? 'Move pin' : 'Set a pin',
    onPress: () => navigate('JobPin', {id: job.id}),
  };
  return (
    !!(pin || editable) && (
      <TitledCard title="Location" link={link}>
        {pin && canShowMap() && <PinMap pin={pin} centre={pin} height={180} />}
        <Fact icon={MapPin}>{pin ? job.address : 'No pin on the map yet'}</Fact>
        <Fact icon={Crosshair}>{pin && formatPin(pin)}</Fact>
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
  return (
    <JobTabBody footer={!short && capture}>
      <JobSummary job={job} />
      {editable && <NextSteps job={job} />}
      {short && capture}
      {customer && <JobCustomer customer={customer} />}
      <JobPlace {...{job, editable}} />
    </JobTabBody>
  );
};
