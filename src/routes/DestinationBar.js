// The floating tab bar of a phone, and the side rail of a wide or short screen.
import {memo, useCallback, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Menu from 'lucide-react-native/icons/menu';
import styled from 'styled-components/native';
import {Icon, Text, Touch} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useLayout} from '~hooks/useLayout';
import {steadyFrame} from '~hooks/useSteady';
import {paint, useLook} from '~theme';
import {destinationsFor} from './destinations';
import {MoreDrawer} from './MoreDrawer';

const Face = memo(({label, icon, color, marker: Marker}) => (
  <>
    {Marker && <Marker />}
    <Icon icon={icon} size={22} color={color} />
    <Text
      variant="caption"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.1}>
      {label}
    </Text>
  </>
));

// Both faces are drawn and one is shown, so that changing tab draws no icon or text again.
const Destination = memo(({name, label, icon, active, railed, onOpen}) => (
  <Touch
    style={railed ? styles.railTarget : styles.barTarget}
    role="tab"
    label={label}
    aria-selected={active}
    onPress={() => onOpen(name)}>
    <View style={[styles.face, active && styles.unseen]}>
      <Face {...{label, icon}} color="muted" />
    </View>
    <View
      aria-hidden
      style={[styles.face, StyleSheet.absoluteFill, !active && styles.unseen]}>
      <Face
        {...{label, icon}}
        color="text"
        marker={railed ? RailMarker : BarMarker}
      />
    </View>
  </Touch>
));

const Frame = steadyFrame(({railed, top, bottom, left, right, children}) => {
  const {shadows} = useLook();
  return railed ? (
    <Rail role="navigation" style={{paddingLeft: left}}>
      <ScrollView
        contentContainerStyle={{paddingTop: top + 12, paddingBottom: bottom}}>
        <View role="tablist">{children}</View>
      </ScrollView>
    </Rail>
  ) : (
    <Dock
      role="navigation"
      style={{
        paddingBottom: Math.max(bottom, 10),
        paddingLeft: left + 10,
        paddingRight: right + 10,
      }}>
      <Bar role="tablist" style={{boxShadow: shadows.floating}}>
        {children}
      </Bar>
    </Dock>
  );
});

export const DestinationBar = memo(({current, onOpen, ...insets}) => {
  const {can} = useAccount();
  const {wide, railed} = useLayout();
  const [drawerOpen, setDrawerOpen] = useState(false);
  const openDrawer = useCallback(() => setDrawerOpen(true), []);
  const {bar, drawer} = destinationsFor({can, wide});

  return (
    <>
      <Frame railed={railed} {...insets}>
        {bar.map(({name, label, icon}) => (
          <Destination
            key={name}
            {...{name, label, icon, railed}}
            active={name === current}
            onOpen={onOpen}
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
      </Frame>
      {drawerOpen && (
        <MoreDrawer
          destinations={drawer ?? []}
          onOpen={onOpen}
          onClose={() => setDrawerOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  barTarget: {minHeight: 60, minWidth: 48, flexGrow: 1, flexShrink: 1},
  railTarget: {width: 91, minHeight: 66},
  face: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 3},
  unseen: {opacity: 0},
});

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

const RailMarker = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  left: 0;
  width: 3px;
  background-color: ${paint('marker')};
`;
