// The destinations that do not fit in the bar, and signing out.
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import LogOut from 'lucide-react-native/icons/log-out';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import {
  Avatar,
  Divider,
  IconButton,
  ListRow,
  Overlay,
  Stack,
} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {usePeople} from '~hooks/usePeople';
import {useSignOut} from '~hooks/useSignOut';
import {paint} from '~theme';

export const MoreDrawer = ({destinations, onOpen, onClose}) => {
  const {member, business} = useAccount();
  const {colorKey} = usePeople().get(member.id);
  const {wide} = useLayout();
  const signOut = useSignOut();

  const open = name => {
    onClose();
    onOpen(name);
  };

  return (
    <Overlay
      label="More"
      onClose={onClose}
      style={wide ? BESIDE_RAIL : ABOVE_TAB}>
      <Panel>
        <ScrollView contentContainerStyle={CONTENT}>
          <ListRow
            title={member.name}
            subtitle={business.name}
            left={<Avatar name={member.name} colorKey={colorKey} size={44} />}
            right={<IconButton icon={X} label="Close" onPress={onClose} />}
          />
          <Divider />
          <Stack gap={2} style={ROWS}>
            {destinations.map(({name, label, icon}) => (
              <ListRow
                key={name}
                title={label}
                icon={icon}
                onPress={() => open(name)}
              />
            ))}
          </Stack>
          <Divider />
          <ListRow
            danger
            title="Sign out"
            icon={LogOut}
            chevron={false}
            onPress={signOut}
          />
        </ScrollView>
      </Panel>
    </Overlay>
  );
};

const BESIDE_RAIL = {alignItems: 'flex-start'};
const ABOVE_TAB = {alignItems: 'flex-end'};
const CONTENT = {flexGrow: 1, padding: 16, gap: 10};
const ROWS = {flexGrow: 1};

const Panel = styled(SafeAreaView)`
  flex: 1;
  width: 320px;
  max-width: 84%;
  background-color: ${paint('card')};
`;
