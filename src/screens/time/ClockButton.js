// Clock in or out with one tap: on `jobId`, or else on the current visit's job or as general time.
import {useEffect, useState} from 'react';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {Button} from '~components/kit';
import {useClocking} from './useClocking';

// The second half of a double tap would reverse the first.
const REST_MS = 500;

export const ClockButton = ({jobId, plain, ...rest}) => {
  const {allowed, running, clockIn, clockOut} = useClocking();
  const [resting, setResting] = useState(false);
  useEffect(() => {
    if (resting) {
      const timer = setTimeout(setResting, REST_MS, false);
      return () => clearTimeout(timer);
    }
  }, [resting]);

  const stops = jobId ? running?.jobId === jobId : !!running;
  const icon = stops ? Square : Play;
  const press = () => {
    setResting(true);
    return stops ? clockOut() : clockIn(jobId);
  };
  return (
    allowed && (
      <Button
        icon={!plain && icon}
        label={stops ? 'Clock out' : 'Clock in'}
        disabled={resting}
        onPress={press}
        {...rest}
      />
    )
  );
};
