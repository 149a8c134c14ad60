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

export const InviteSheet = ({person, onClose}) => {
  const {email = '', name = '', role = 'technician'} = person ?? {};
  const {invite} = useTeamActions();
  const promptForSeat = useSeatPrompt();
  const [formId] = useState(newId);

  const submit = async values => {
    try {
      // Retrying after a lost reply sends no second email.
      await invite(values, derivedId(formId, JSON.stringify(values)));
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
      title={person ? `Invite ${name} back` : 'Invite someone'}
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
            autoFocus={!person}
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
