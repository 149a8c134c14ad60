// The office's everyday actions.
import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {Button, Row} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {ClockButton} from '~screens/time/ClockButton';

export const ActionButtons = () => {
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
      </Row>
    )
  );
};

const SNUG = {paddingLeft: 7, paddingRight: 7};
