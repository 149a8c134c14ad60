// What can be done about one member.
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {ActionSheet, confirmAction, showToast} from '~components/kit';
import {useTeamActions} from '~hooks/useTeam';
import {removalOf} from './RemoveSheet';
import {useSeatPrompt} from './useSeatPrompt';
import {ROLE_DETAILS} from './wording';

export const MemberMenu = ({person, onCorrect, onRemove, onClose}) => {
  const {resend, changeRole} = useTeamActions();
  const promptForSeat = useSeatPrompt();
  const role = person.role === 'manager' ? 'technician' : 'manager';

  const switchRole = async () => {
    const agreed = await confirmAction({
      title: `Make ${person.name} a ${role}?`,
      message: ROLE_DETAILS[role],
      action: 'Change role',
    });
    if (agreed) {
      showToast('Changing the role…');
      await changeRole(person, role);
      showToast(`${person.name} is now a ${role}`);
    }
  };

  const sendAgain = async () => {
    try {
      showToast('Sending the invite…');
      await resend(person);
      showToast(`Sending the invite again to ${person.email}`);
    } catch (error) {
      if (error.code === 'seat_limit') {
        promptForSeat();
      }
      throw error;
    }
  };

  return (
    <ActionSheet
      open
      title={person.name}
      subtitle={person.name === person.email ? undefined : person.email}
      onClose={onClose}
      actions={[
        person.invite && {
          label: 'Resend invite',
          icon: Mail,
          onPress: sendAgain,
        },
        person.invite && {
          label: 'Correct the address',
          icon: Pencil,
          onPress: onCorrect,
        },
        {label: `Change role to ${role}`, icon: UserCog, onPress: switchRole},
        {
          label: removalOf(person).action,
          icon: UserMinus,
          danger: true,
          onPress: onRemove,
        },
      ]}
    />
  );
};
