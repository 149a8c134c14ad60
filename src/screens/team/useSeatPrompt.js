// The prompt to change plan, for when an invite has no seat.
import {useNavigation} from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import {askChoice} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useSeats} from '~hooks/useTeam';
import {countOf} from '~utils/countOf';

export const useSeatPrompt = () => {
  const navigation = useNavigation();
  const {can, owner} = useAccount();
  const {limit} = useSeats();
  const isOwner = can('manageSubscription');
  const remedy = isOwner ? 'Change plan' : `Ask ${owner.name} to change plan`;

  return async ({onLeave} = {}) => {
    const leaving = await askChoice({
      icon: Users,
      tone: 'warning',
      title: 'No seat is free',
      message: `Your plan has ${countOf(limit, 'seat')}. ${remedy} to invite more people, or free a seat.`,
      choices: isOwner
        ? [{label: 'Change plan', value: true, variant: 'primary'}]
        : [],
      cancel: isOwner ? 'Not now' : 'Close',
    });
    if (leaving) {
      onLeave?.();
      navigation.navigate('Subscription');
    }
  };
};
