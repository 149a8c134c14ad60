// After a clock-out, asks how the job was left, until that is said or put off.
import {memo, useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {Button, Divider, IconButton, Row, Stack, Text} from '~components/kit';
import {entryToWrapUp} from '~domain/jobs/wrapUps';
import {OUTCOME_NAMES} from '~domain/records/wrapUps/kind';
import {useAccount} from '~hooks/useAccount';
import {useNow} from '~hooks/useNow';
import {usePreference} from '~hooks/usePreference';
import {useRelated, useTable} from '~hooks/useRecords';

export const WrapUpOffer = memo(() => {
  const {navigate} = useNavigation();
  const entries = useRelated('timeEntries', 'memberId', useAccount().memberId);
  const jobs = useTable('jobs');
  const wrapUps = useTable('wrapUps');
  const now = useNow();
  const [passedId, pass] = usePreference('wrapUpPassed', null);
  const entry = useMemo(
    () => entryToWrapUp(entries, {jobs, wrapUps}, now),
    [entries, jobs, wrapUps, now],
  );
  if (!entry || entry.id === passedId) {
    return null;
  }
  const {jobId} = entry;
  return (
    <Stack role="group" aria-label="Wrap up" gap={0} style={APART}>
      <Divider />
      <Row>
        <Text grow variant="strong">
          How did {jobs.get(jobId).title} go?
        </Text>
        <IconButton
          icon={X}
          label="Skip the wrap-up"
          style={IN_CORNER}
          onPress={() => pass(entry.id)}
        />
      </Row>
      <Row wrap align="stretch">
        {Object.entries(OUTCOME_NAMES).map(([outcome, label]) => (
          <Button
            key={outcome}
            grow
            variant="outline"
            label={label}
            onPress={() => navigate('WrapUp', {jobId, outcome})}
          />
        ))}
      </Row>
    </Stack>
  );
});

const IN_CORNER = {marginRight: -10};
const APART = {marginTop: 8};
