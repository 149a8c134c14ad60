// Clock in, on the current visit's job or as general time, or clock out: one tap.
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {Button} from '~components/kit';
import {useClocking} from './useClocking';

export const ClockButton = ({plain, ...rest}) => {
  const {allowed, running, clockIn, clockOut} = useClocking();
  const icon = running ? Square : Play;
  return (
    allowed && (
      <Button
        icon={!plain && icon}
        label={running ? 'Clock out' : 'Clock in'}
        onPress={running ? clockOut : clockIn}
        {...rest}
      />
    )
  );
};
