// For someone who was taken off the team.
import UserX from 'lucide-react-native/icons/user-x';
import {Button} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {AccountFrame} from './AccountFrame';
import {InviteWaiting} from './InviteWaiting';
import {WithoutBusiness} from './WithoutBusiness';

export const Removed = ({navigation}) => {
  const {user} = useAccount();
  if (user?.invite) {
    return (
      <InviteWaiting
        invite={user.invite}
        onPassOver={() => navigation.navigate('BusinessSetup', {anyway: 'yes'})}
      />
    );
  }
  return (
    <AccountFrame
      icon={UserX}
      title="You are no longer on this team"
      message="The business's records have been cleared from this phone. If this is a mistake, ask them to invite you again."
      below={<WithoutBusiness />}>
      <Button
        variant="outline"
        label="Set up my own business"
        onPress={() => navigation.navigate('BusinessSetup')}
      />
    </AccountFrame>
  );
};
