// The destinations that do not fit in the bar, and signing out.
import {Fragment} from 'react';
import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import LogOut from 'lucide-react-native/icons/log-out';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import {
  Avatar,
  Divider,
  IconButton,
  IconTile,
  ListRow,
  Overlay,
  Stack,
  Text,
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
          <Stack gap={0} style={ROWS}>
            {destinations.map(({name, label, icon, group}, at) => (
              <Fragment key={name}>
                {group !== destinations[at - 1]?.group && (
                  <Text
                    role="heading"
                    aria-level={2}
                    variant="tag"
                    color="muted"
                    style={HEADING}>
                    {group}
                  </Text>
                )}
                <ListRow
                  title={label}
                  left={<IconTile icon={icon} size={TILE} />}
                  style={SNUG}
                  onPress={() => open(name)}
                />
              </Fragment>
            ))}
          </Stack>
          <Divider />
          <ListRow
            danger
            title="Sign out"
            left={<IconTile icon={LogOut} size={TILE} tone="danger" />}
            style={SNUG}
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
const CONTENT = {flexGrow: 1, padding: 16, paddingVertical: 12, gap: 6};
// Small enough for every row to fit a small phone.
const TILE = 36;
const SNUG = {minHeight: 44};
const HEADING = {paddingTop: 8, paddingBottom: 2};
const ROWS = {flexGrow: 1};

const Panel = styled(SafeAreaView)`
  flex: 1;
  width: 320px;
  max-width: 84%;
  background-color: ${paint('card')};
`;
