// The floating tab bar of a phone, and the side rail of a wide or short screen.
import {memo, useCallback, useState} from 'react';
import {ScrollView, View} from 'react-native';
import Menu from 'lucide-react-native/icons/menu';
import styled from 'styled-components/native';
import {Icon, Text, Touch} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {paint, useLook} from '~theme';
import {destinationsFor} from './destinations';
import {MoreDrawer} from './MoreDrawer';

const Destination = memo(({name, label, icon, active, railed, onOpen}) => {
  const Target = railed ? RailTarget : BarTarget;
  const Marker = railed ? RailMarker : BarMarker;
  const color = active ? 'text' : 'muted';
  return (
    <Target
      role="tab"
      label={label}
      aria-selected={active}
      onPress={() => onOpen(name)}>
      {active && <Marker />}
      <Icon icon={icon} size={22} color={color} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Target>
  );
});

export const DestinationBar = ({state, navigation, insets}) => {
  const {can} = useAccount();
  const {wide, railed} = useLayout();
  const {shadows} = useLook();
  const [drawerOpen, setDrawerOpen] = useState(false);
  const openDrawer = useCallback(() => setDrawerOpen(true), []);
  const {bar, drawer} = destinationsFor({can, wide});
  const current = state.routes[state.index].name;

  const tabs = (
    <>
      {bar.map(({name, label, icon}) => (
        <Destination
          key={name}
          {...{name, label, icon, railed}}
          active={name === current}
          onOpen={navigation.navigate}
        />
      ))}
      {drawer && (
        <Destination
          label="More"
          icon={Menu}
          railed={railed}
          active={drawer.some(({name}) => name === current)}
          onOpen={openDrawer}
        />
      )}
    </>
  );

  return (
    <>
      {railed ? (
        <Rail role="navigation" style={{paddingLeft: insets.left}}>
          <ScrollView
            contentContainerStyle={{
              paddingTop: insets.top + 12,
              paddingBottom: insets.bottom,
            }}>
            <View role="tablist">{tabs}</View>
          </ScrollView>
        </Rail>
      ) : (
        <Dock
          role="navigation"
          style={{
            paddingBottom: Math.max(insets.bottom, 10),
            paddingLeft: insets.left + 10,
            paddingRight: insets.right + 10,
          }}>
          <Bar role="tablist" style={{boxShadow: shadows.floating}}>
            {tabs}
          </Bar>
        </Dock>
      )}
      {drawerOpen && (
        <MoreDrawer
          destinations={drawer ?? []}
          onOpen={navigation.navigate}
          onClose={() => setDrawerOpen(false)}
        />
      )}
    </>
  );
};

// The bar takes its own room, so that no screen's content is ever under it.
const Dock = styled.View`
  background-color: ${paint('page')};
`;

const Bar = styled.View`
  padding: 0 6px;
  flex-direction: row;
  border-radius: 20px;
  background-color: ${paint('card')};
`;

const BarTarget = styled(Touch)`
  min-height: 60px;
  min-width: 48px;
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  gap: 3px;
`;

const BarMarker = styled.View`
  position: absolute;
  top: 0;
  width: 36px;
  height: 3px;
  border-radius: 2px;
  background-color: ${paint('marker')};
`;

const Rail = styled.View`
  border-right-width: 1px;
  border-right-color: ${paint('border')};
  background-color: ${paint('card')};
`;

const RailTarget = styled(Touch)`
  width: 91px;
  min-height: 66px;
  align-items: center;
  justify-content: center;
  gap: 3px;
`;

const RailMarker = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  left: 0;
  width: 3px;
  background-color: ${paint('marker')};
`;
