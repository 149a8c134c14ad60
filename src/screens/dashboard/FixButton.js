// The small button at the end of a row that deals with it.
// A `fix` has a `label`, and a `place` to open, a function to `run`, or a job that it `completes`.
import {useNavigation} from '@react-navigation/native';
import styled from 'styled-components/native';
import {Button} from '~components/kit';
import {useCompletion} from '~screens/jobs/useCompletion';

export const FixButton = ({fix: {label, place, run, completes}}) => {
  const navigation = useNavigation();
  const {completeAndInvoice} = useCompletion();
  const press = () =>
    completes ? completeAndInvoice(completes) : navigation.navigate(...place);
  return <Small variant="outline" label={label} onPress={run ?? press} />;
};

const Small = styled(Button)`
  min-width: 84px;
  max-width: 100%;
  min-height: 44px;
  padding: 6px 8px;
`;
