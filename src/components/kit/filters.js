// Ways to narrow what a screen shows: chips, underlined tabs and search.
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import {steadyButton, steadyFrame} from '~hooks/useSteady';
import {paint, useLook} from '~theme';
import {IconButton} from './Button';
import {Row, Touch} from './layout';
import {Icon, Text} from './Text';

const withCount = (label, count) =>
  count === undefined ? label : `${label} ${count}`;

export const Chip = steadyButton(
  ({label, count, selected, tone = 'neutral', icon, onPress, ...rest}) => {
    const {colors, tones} = useLook();
    const {tint, text} = selected
      ? {tint: colors.primary, text: colors.onPrimary}
      : tones[tone];
    return (
      <Touch
        style={styles.chipTarget}
        label={withCount(label, count)}
        onPress={() => onPress()}
        {...rest}>
        <View style={[styles.chipFace, {backgroundColor: tint}]}>
          {icon && <Icon icon={icon} size={16} color={text} />}
          <Text variant="label" color={text} style={WITHIN_CHIP}>
            {withCount(label, count)}
          </Text>
        </View>
      </Touch>
    );
  },
);

// Keeps the `chosen` one of a sideways row in view, or else the row's start.
const useChosenInView = value => {
  const scroller = useRef(null);
  const chosen = useRef(null);
  useEffect(() => {
    const reveal = x => scroller.current?.scrollTo({x: Math.max(0, x - 110)});
    if (chosen.current) {
      chosen.current.measure(reveal);
    } else {
      reveal(0);
    }
  }, [value]);
  return {scroller, chosen};
};

export const Chips = ({options, value, onChange, label, wrap, ref}) => {
  const {scroller, chosen} = useChosenInView(value);
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={CHIP_GAPS}>
      {options.map(({value: own, ...chip}, index) => (
        <Chip
          key={String(own)}
          ref={index ? (own === value ? chosen : undefined) : ref}
          role="radio"
          aria-checked={own === value}
          selected={own === value}
          label={chip.label}
          count={chip.count}
          icon={chip.icon}
          tone={chip.tone}
          onPress={() => onChange(own)}
        />
      ))}
    </Row>
  );
  return wrap ? chips : <Sideways ref={scroller}>{chips}</Sideways>;
};

// What a tab takes where there is room. With less, tabs close up before they scroll.
const ROOMY_TAB = 92;

export const UnderlineTabs = ({options, value, onChange, label}) => {
  const {scroller, chosen} = useChosenInView(value);
  const [room, setRoom] = useState(0);
  const [width, setWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const overflow = width - room;
  return (
    <TabStrip>
      <Sideways
        ref={scroller}
        scrollEventThrottle={50}
        onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={setWidth}
        onScroll={({nativeEvent}) =>
          setIsAtEnd(nativeEvent.contentOffset.x > overflow - 8)
        }>
        <Row
          gap={0}
          role="tablist"
          aria-label={label}
          style={[
            TABS,
            {minWidth: Math.min(room, options.length * ROOMY_TAB)},
          ]}>
          {options.map(tab => {
            const active = tab.value === value;
            return (
              <Tab
                key={tab.value}
                role="tab"
                aria-selected={active}
                $active={active}
                ref={active ? chosen : undefined}
                onPress={() => onChange(tab.value)}>
                <Text
                  variant="label"
                  align="center"
                  color={active ? 'text' : 'muted'}>
                  {withCount(tab.label, tab.count)}
                </Text>
              </Tab>
            );
          })}
        </Row>
      </Sideways>
      {overflow > 8 && !isAtEnd && (
        <MoreTabs
          label="More tabs"
          onPress={() => scroller.current.scrollToEnd()}>
          <Icon icon={ChevronRight} size={18} />
        </MoreTabs>
      )}
    </TabStrip>
  );
};

export const SearchBox = ({
  value,
  onChange,
  label = 'Search',
  placeholder = label,
  ...rest
}) => {
  const {colors, type} = useLook();
  return (
    <Row gap={0}>
      <SearchInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={type.body}
        {...rest}
      />
      {SEARCH_MARK}
      {!!value && (
        <ClearButton icon={X} label="Clear" onPress={() => onChange('')} />
      )}
    </Row>
  );
};

const WITHIN_CHIP = {flexShrink: 1, minWidth: 0};
const TABS = {paddingHorizontal: 4};
const CHIP_GAPS = {columnGap: 8, rowGap: 0};

const Sideways = steadyFrame(styled(ScrollView).attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
})`
  flex-grow: 0;
  flex-shrink: 1;
`);

const styles = StyleSheet.create({
  chipTarget: {minWidth: 44, maxWidth: 300, paddingVertical: 4},
  chipFace: {
    minHeight: 36,
    paddingVertical: 4,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: 10,
  },
});

const TabStrip = styled.View`
  border-bottom-width: 1px;
  border-bottom-color: ${paint('border')};
`;

const Tab = styled(Touch)`
  min-height: 44px;
  min-width: 44px;
  padding: 0 4px;
  flex-grow: 1;
  justify-content: center;
  border-bottom-width: 2px;
  border-bottom-color: ${({$active, theme}) => ($active ? theme.colors.primary : 'transparent')};
`;

const MoreTabs = styled(Touch)`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  width: 44px;
  align-items: center;
  justify-content: center;
  background-color: ${paint('page')};
`;

const SearchInput = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: 46px;
  padding: 0 44px;
  border: 1px solid ${paint('border')};
  border-radius: 23px;
  color: ${paint('text')};
  background-color: ${paint('card')};
`;

const SearchMark = styled.View`
  position: absolute;
  left: 16px;
  pointer-events: none;
`;

const SEARCH_MARK = (
  <SearchMark>
    <Icon icon={Search} size={18} color="muted" />
  </SearchMark>
);

const ClearButton = styled(IconButton)`
  position: absolute;
  right: 2px;
`;
