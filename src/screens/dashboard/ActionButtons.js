// The office's everyday actions.
import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {Button, Row} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {useView} from '~hooks/useRecords';
import {ClockButton} from '~screens/time/ClockButton';
import {CaptureButtons, SNUG} from './cards/CaptureButtons';
import {useMyStop} from './cards/useMyStop';

const CaptureRow = memo(({style}) => (
  <Row wrap style={style}>
    <CaptureButtons />
  </Row>
));

// With a visit of their own, its card has these two.
export const LooseCapture = memo(({visitCardShown, style}) => {
  const {canChange} = useAccount();
  const {stop} = useMyStop();
  const hasJobs = useView(({tables}) => tables.jobs.all.length > 0);
  return (
    canChange('runJobs') &&
    hasJobs &&
    !(stop && visitCardShown) && <CaptureRow style={style} />
  );
});

export const ActionButtons = memo(({visitCardShown, withCapture}) => {
  const navigation = useNavigation();
  const {canChange} = useAccount();
  // The narrowest phones fit all three only without icons.
  const plain = useLayout().width < 390;
  return (
    canChange('runJobs') && (
      <Row wrap>
        <Button
          grow
          style={SNUG}
          variant="main"
          icon={!plain && Plus}
          label="New job"
          onPress={() => navigation.navigate('JobForm')}
        />
        <Button
          grow
          style={SNUG}
          variant="outline"
          label="New customer"
          onPress={() => navigation.navigate('CustomerForm')}
        />
        <ClockButton grow style={SNUG} plain={plain} />
        {withCapture && (
          <LooseCapture visitCardShown={visitCardShown} style={TOGETHER} />
        )}
      </Row>
    )
  );
});

const TOGETHER = {flexGrow: 2, flexShrink: 1};
