// Invites someone by email.
import {useState} from 'react';
import {v4 as newId} from 'uuid';
import {ChoiceField, FormSheet, showToast, TextField} from '~components/kit';
import {derivedId} from '~domain/records/sharedRules';
import {inviteSchema} from '~domain/schemas/team';
import {INVITE_DAYS} from '~domain/subscription/seats';
import {useTeamActions} from '~hooks/useTeam';
import {useSeatPrompt} from './useSeatPrompt';
import {ROLE_DETAILS, ROLE_OPTIONS} from './wording';

const titleFor = person => {
  if (!person) {
    return 'Invite someone';
  }
  return person.invite ? 'Correct the address' : `Invite ${person.name} back`;
};

export const InviteSheet = ({person, onClose}) => {
  const {email = '', role = 'technician'} = person ?? {};
  // Someone who was invited with no name goes by their address.
  const name = person && person.name !== email ? person.name : '';
  const {invite} = useTeamActions();
  const promptForSeat = useSeatPrompt();
  const [formId] = useState(newId);

  const submit = async values => {
    try {
      // Retrying after a lost reply sends no second email.
      await invite(
        values,
        derivedId(formId, JSON.stringify(values)),
        person?.invite,
      );
    } catch (error) {
      if (error.code === 'seat_limit') {
        promptForSeat({onLeave: onClose});
      }
      throw error;
    }
    onClose();
    showToast(`Sending the invite to ${values.email.trim()}`);
  };

  return (
    <FormSheet
      title={titleFor(person)}
      subtitle={`They get a link that works for ${INVITE_DAYS} days.`}
      initialValues={{email, name, role}}
      schema={inviteSchema}
      submitLabel="Send invite"
      onSubmit={submit}
      onClose={onClose}>
      {({values}) => (
        <>
          <TextField
            name="email"
            kind="email"
            label="Email"
            autoFocus={!person || !!person.invite}
          />
          <TextField name="name" kind="name" label="Name (optional)" />
          <ChoiceField
            name="role"
            label="Role"
            options={ROLE_OPTIONS}
            hint={ROLE_DETAILS[values.role]}
          />
        </>
      )}
    </FormSheet>
  );
};
