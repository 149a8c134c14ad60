// Who is signed in, and the name that the team sees.
import {useState} from 'react';
import Pencil from 'lucide-react-native/icons/pencil';
import {
  Avatar,
  Card,
  FormSheet,
  IconButton,
  ListRow,
  showToast,
  Text,
  TextField,
} from '~components/kit';
import {ROLE_NAMES} from '~domain/records/members/kind';
import {schemaOf} from '~domain/records/operations';
import {useAccount} from '~hooks/useAccount';
import {usePeople} from '~hooks/usePeople';
import {useSave} from '~hooks/useSave';
import {editStep} from '~utils/steps';

const nameSchema = schemaOf('members.update').pick(['name']);

export const ProfileSection = () => {
  const {user, member, canChange} = useAccount();
  const {colorKey} = usePeople().get(member.id);
  const save = useSave();
  const [editing, setEditing] = useState(false);

  const rename = async (values, {initialValues}) => {
    await save(editStep('members', member.id, initialValues, values));
    setEditing(false);
    showToast('Name saved');
  };

  return (
    <Card>
      <ListRow
        title={member.name}
        subtitle={user.email}
        left={<Avatar name={member.name} colorKey={colorKey} size={48} />}
        right={
          canChange('work') && (
            <IconButton
              icon={Pencil}
              label="Change name"
              onPress={() => setEditing(true)}
            />
          )
        }>
        <Text variant="small" color="muted">
          {ROLE_NAMES[member.role]}
        </Text>
      </ListRow>
      <FormSheet
        open={editing}
        title="Change name"
        stored={{name: member.name}}
        schema={nameSchema}
        onSubmit={rename}
        onClose={() => setEditing(false)}>
        <TextField name="name" label="Your name" kind="name" submitOnEnter />
      </FormSheet>
    </Card>
  );
};
