// Removes a member or withdraws an invite, and offers their visits to someone else.
import {FormSheet, PickerField, showToast, Text} from '~components/kit';
import {usePeople} from '~hooks/usePeople';
import {useSyncStatus} from '~hooks/useSyncStatus';
import {useTeamActions, useVisitsAhead} from '~hooks/useTeam';
import {countOf} from '~utils/countOf';

const REMOVING = {
  action: 'Remove from team',
  effect:
    'They lose access, their running clock stops and their seat is freed. Their time, photos and receipts stay. Anything that their phone has not sent yet will not arrive, but they can share a copy of it.',
  done: 'was removed from the team',
};

const WITHDRAWING = {
  action: 'Withdraw invite',
  effect: 'The link in their email stops working, and holds no seat.',
  done: 'is no longer invited',
};

export const removalOf = person => (person.invite ? WITHDRAWING : REMOVING);

const NOBODY = {value: 'nobody', label: 'Nobody for now'};

export const RemoveSheet = ({person, onClose}) => {
  const {action, effect, done} = removalOf(person);
  const {remove} = useTeamActions();
  const {offline} = useSyncStatus();
  const visits = useVisitsAhead(person.id);
  const others = usePeople()
    .bookable.filter(({id}) => id !== person.id)
    .map(({id, name}) => ({value: id, label: name}));

  const submit = async ({heir}) => {
    await remove(person, {visits, assigneeId: heir !== NOBODY.value && heir});
    onClose();
    showToast(
      offline
        ? `${person.name} keeps access until this phone has a signal`
        : `${person.name} ${done}`,
    );
  };

  return (
    <FormSheet
      title={action}
      subtitle={person.name}
      initialValues={{heir: NOBODY.value}}
      submitLabel={action}
      submitVariant="danger"
      onSubmit={submit}
      onClose={onClose}>
      <Text>{effect}</Text>
      {visits.length > 0 && (
        <PickerField
          name="heir"
          label={`Give their ${countOf(visits.length, 'upcoming visit')} to`}
          options={[NOBODY, ...others]}
          hint="Visits that you give to nobody stay on the schedule under their name."
        />
      )}
    </FormSheet>
  );
};
