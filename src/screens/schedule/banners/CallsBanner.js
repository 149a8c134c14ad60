// Counts the customers who have yet to hear of a move, until each is ticked off.
import {memo} from 'react';
import Phone from 'lucide-react-native/icons/phone';
import {Banner} from '~components/kit';
import {countOf} from '~utils/countOf';
import {useCallsToMake} from '../useCalls';

export const CallsBanner = memo(({onSheet}) => {
  const {length} = useCallsToMake();
  return (
    length > 0 && (
      <Banner
        tone="info"
        icon={Phone}
        message={`${countOf(length, 'customer')} to tell of a move`}
        action={{label: 'Calls', onPress: () => onSheet('calls')}}
      />
    )
  );
});
