// How the crew left a job. The latest is first, with the office's answer while it waits for one.
import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListTodo from 'lucide-react-native/icons/list-todo';
import {
  Button,
  Card,
  Fact,
  Pill,
  Row,
  showToast,
  Text,
  UnsentPill,
} from '~components/kit';
import {unticked} from '~domain/jobs/checklist';
import {latestFirst, waitingWrapUp} from '~domain/jobs/wrapUps';
import {OUTCOME_NAMES} from '~domain/records/wrapUps/kind';
import {useAccount} from '~hooks/useAccount';
import {useIsUnsent, useRelated, useView} from '~hooks/useRecords';
import {useSave} from '~hooks/useSave';
import {useCompletion} from '~screens/jobs/useCompletion';
import {countOf} from '~utils/countOf';
import {updateStep} from '~utils/steps';
import {useAuthors} from './useAuthors';

const LOOKS = {
  done: {tone: 'success', icon: CircleCheck},
  another_visit: {tone: 'warning', icon: CalendarPlus},
};

const Answer = ({job, wrapUp}) => {
  const {navigate} = useNavigation();
  const save = useSave();
  const {completeAndInvoice} = useCompletion();
  const mark = dismissed => save(updateStep('wrapUps', wrapUp.id, {dismissed}));
  const dismiss = async () => {
    await mark(true);
    showToast('Taken off Needs attention', {
      action: {label: 'Undo', onPress: () => mark(false)},
    });
  };
  const action =
    wrapUp.outcome === 'done'
      ? {label: 'Complete and invoice', onPress: () => completeAndInvoice(job)}
      : {label: 'Book', onPress: () => navigate('VisitForm', {jobId: job.id})};
  return (
    <Row wrap align="stretch">
      <Button grow variant="main" {...action} />
      <Button variant="outline" label="Dismiss" onPress={dismiss} />
    </Row>
  );
};

const WrapUpCard = ({job, wrapUp, left = [], waits}) => {
  const {navigate} = useNavigation();
  const {byline, mayChange} = useAuthors();
  const unsent = useIsUnsent(wrapUp.id);
  const {id, outcome, note, createdBy, createdAt} = wrapUp;
  return (
    <Card label="Wrap-up" edge={waits && 'accent'}>
      <Row spread wrap>
        <Row wrap>
          <Pill label={OUTCOME_NAMES[outcome]} {...LOOKS[outcome]} />
          {unsent && <UnsentPill />}
        </Row>
        {mayChange(wrapUp) && (
          <Button
            variant="link"
            label="Change"
            style={IN_CORNER}
            onPress={() => navigate('WrapUp', {jobId: job.id, id})}
          />
        )}
      </Row>
      {!!note && <Text selectable>{note}</Text>}
      <Fact icon={ListTodo} color="warning">
        {left.length > 0 &&
          `Not ticked: ${left.map(({text}) => text).join('; ')}`}
      </Fact>
      <Text variant="small" color="muted">
        {byline(createdBy, createdAt)}
      </Text>
      {waits && <Answer {...{job, wrapUp}} />}
    </Card>
  );
};

export const WrapUpCards = ({job}) => {
  const answers = useAccount().canChange('runJobs');
  const [last, ...earlier] = latestFirst(
    useRelated('wrapUps', 'jobId', job.id),
  );
  const items = useRelated('checklistItems', 'jobId', job.id);
  const waits = useView(({tables}) => answers && !!waitingWrapUp(job, tables));
  const [unfolded, setUnfolded] = useState(false);
  return (
    !!last && (
      <>
        <WrapUpCard {...{job, waits}} wrapUp={last} left={unticked(items)} />
        {unfolded
          ? earlier.map(wrapUp => (
              <WrapUpCard key={wrapUp.id} {...{job, wrapUp}} />
            ))
          : earlier.length > 0 && (
              <Button
                variant="link"
                label={`Show ${countOf(earlier.length, 'earlier wrap-up')}`}
                onPress={() => setUnfolded(true)}
              />
            )}
      </>
    )
  );
};

const IN_CORNER = {marginVertical: -10, marginRight: -10};
