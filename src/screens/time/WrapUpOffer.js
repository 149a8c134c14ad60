// After a clock-out, asks how the job was left, until that is said or put off.
import {memo, useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {Button, Divider, IconButton, Row, Stack, Text} from '~components/kit';
import {entryToWrapUp} from '~domain/jobs/wrapUps';
import {OUTCOME_NAMES} from '~domain/records/wrapUps/kind';
import {useAccount} from '~hooks/useAccount';
import {useNow} from '~hooks/useNow';
import {usePreference} from '~hooks/usePreference';
import {useDerived} from '~hooks/useRecords';

const offerIn = (tables, memberId, now) => {
  const entries = tables.timeEntries.by('memberId', memberId);
  const {id, jobId} = entryToWrapUp(entries, tables, now) ?? {};
  return id && {id, jobId, title: tables.jobs.get(jobId).title};
};

export const WrapUpOffer = memo(() => {
  const {navigate} = useNavigation();
  const {memberId} = useAccount();
  const now = useNow();
  const [passedId, pass] = usePreference('wrapUpPassed', null);
  const offer = useDerived(
    useCallback(tables => offerIn(tables, memberId, now), [memberId, now]),
  );
  if (!offer || offer.id === passedId) {
    return null;
  }
  const {id, jobId, title} = offer;
  return (
    <Stack role="group" aria-label="Wrap up" gap={0} style={APART}>
      <Divider />
      <Row>
        <Text grow variant="strong">
          How did {title} go?
        </Text>
        <IconButton
          icon={X}
          label="Skip the wrap-up"
          style={IN_CORNER}
          onPress={() => pass(id)}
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
