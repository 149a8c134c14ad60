// The current or next visit, with what is done on site one tap away.
import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Receipt from 'lucide-react-native/icons/receipt';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import User from 'lucide-react-native/icons/user';
import styled from 'styled-components/native';
import {JobStatusPill} from '~components/jobs/JobStatusPill';
import {
  Button,
  Card,
  Divider,
  Fact,
  Pill,
  Row,
  Text,
  TitledCard,
  Touch,
} from '~components/kit';
import {dayOf} from '~domain/calendar/calendar';
import {phoneOf} from '~domain/contacts/phoneNumbers';
import {timesText, whenText} from '~domain/schedule/wording';
import {useAccount} from '~hooks/useAccount';
import {useCapture} from '~hooks/useCapture';
import {useJobContact} from '~hooks/useJobContact';
import {useToday} from '~hooks/useNow';
import {useRecord} from '~hooks/useRecords';
import {useSteady} from '~hooks/useSteady';
import {useVisitChanges} from '~hooks/useVisitChanges';
import {callNumber} from '~native/links';
import {TextButton} from '~screens/schedule/tell/TextButton';
import {CaptureButtons, SNUG} from './CaptureButtons';
import {STANDINGS} from './standings';
import {useMyStop} from './useMyStop';

const NoVisit = () => {
  const {canChange} = useAccount();
  const {takeReceipt} = useCapture();
  return (
    <TitledCard title="No visits booked">
      <Text variant="small" color="muted">
        Your next visit shows here once the office books it.
      </Text>
      {canChange('work') && (
        <Button
          variant="outline"
          icon={Receipt}
          label="Receipt"
          onPress={() => takeReceipt()}
        />
      )}
    </TitledCard>
  );
};

const Summary = memo(({visit, job, standing, forgotten}) => {
  const navigation = useNavigation();
  const {business} = useAccount();
  const {labelOf, markSeen} = useVisitChanges();
  const customer = useRecord('customers', job.customerId);
  const site = useRecord('sites', job.siteId);
  const today = useToday();
  const zone = business.timeZone;
  const when =
    visit &&
    (dayOf(visit.startAt, zone) === today ? timesText : whenText)(visit, zone);
  const {word, color} = STANDINGS[standing] ?? {};
  const change = labelOf(visit?.id);
  const open = () => {
    markSeen([visit?.id]);
    navigation.navigate('Job', {id: job.id});
  };

  return (
    <Details onPress={open}>
      <Row spread wrap>
        <Text variant="medium">
          {when ?? (forgotten ? 'Still clocked in' : 'Working now')}
          {!!word && (
            <Text variant="label" color={color}>
              {` · ${word}`}
            </Text>
          )}
        </Text>
        {change ? (
          <Pill label={change} tone="warning" />
        ) : (
          <JobStatusPill job={job} />
        )}
      </Row>
      <Rule />
      <Text variant="subheading">{job.title}</Text>
      <Fact icon={User}>
        {[customer?.name, site?.contactName && `ask for ${site.contactName}`]
          .filter(Boolean)
          .join(' · ')}
      </Fact>
      <Fact icon={MapPin}>{job.address}</Fact>
      <Fact icon={KeyRound} color="text" lines={4}>
        {site?.crewNotes}
      </Fact>
      <Fact icon={StickyNote} lines={4}>
        {visit?.notes || job.description}
      </Fact>
    </Details>
  );
});

const Visit = memo(
  ({visit, job, standing, allowed, forgotten, switches, onClockIn}) => {
    const {can} = useAccount();
    const contact = useJobContact(job);
    return (
      <Card label="Your visit" gap={10}>
        <Summary {...{visit, job, standing, forgotten}} />
        {allowed && (
          <Row wrap gap={6}>
            <CaptureButtons jobId={job.id} main={!can('runJobs')} />
          </Row>
        )}
        <Row wrap gap={6}>
          {!!contact?.phoneE164 && (
            <Button
              style={SNUG}
              grow
              variant="outline"
              icon={Phone}
              label="Call"
              onPress={() => callNumber(phoneOf(contact))}
            />
          )}
          <TextButton worded grow style={SNUG} {...{visit, contact}} />
          {allowed && switches && (
            <Button
              grow
              variant="outline"
              label="Clock in on this job"
              onPress={() => onClockIn(job.id)}
            />
          )}
        </Row>
      </Card>
    );
  },
);

export const MyVisitCard = () => {
  const {can} = useAccount();
  const {stop, clocking} = useMyStop();
  const {allowed, running, forgotten} = clocking;
  const onClockIn = useSteady(clocking.clockIn);
  return stop ? (
    <Visit
      {...stop}
      {...{allowed, onClockIn}}
      forgotten={!!forgotten}
      // With no clock running, the dashboard's one Clock in does it.
      switches={!!running && running.jobId !== stop.job.id}
    />
  ) : (
    !can('runJobs') && <NoVisit />
  );
};

const Details = styled(Touch)`
  gap: 4px;
`;

const Rule = styled(Divider)`
  margin: 4px 0;
`;
