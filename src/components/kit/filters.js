// Ways to narrow what a screen shows: chips, underlined tabs and search.
import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, TextInput, View} from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import {steadyFrame, useSteady} from '~hooks/useSteady';
import {paint, useLook} from '~theme';
import {IconButton} from './Button';
import {Row, Touch} from './layout';
import {Icon, Text} from './Text';

const withCount = (label, count) =>
  count === undefined ? label : `${label} ${count}`;

// Its words are its name, so that a new count changes only the text.
const ChipFrame = steadyFrame(
  ({selected, tone = 'neutral', icon, value, onPress, children, ...rest}) => {
    const {colors, tones} = useLook();
    const {tint, text} = selected
      ? {tint: colors.primary, text: colors.onPrimary}
      : tones[tone];
    return (
      <Touch style={styles.chipTarget} onPress={() => onPress(value)} {...rest}>
        <View style={[styles.chipFace, {backgroundColor: tint}]}>
          {icon && <Icon icon={icon} size={16} color={text} />}
          <Text variant="label" color={text} style={WITHIN_CHIP}>
            {children}
          </Text>
        </View>
      </Touch>
    );
  },
);

export const Chip = ({label, count, onPress, ...rest}) => (
  <ChipFrame {...rest} onPress={useSteady(() => onPress())}>
    {withCount(label, count)}
  </ChipFrame>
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
  const choose = useSteady(onChange);
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, wrap && styles.wrapping]}>
      {options.map(({value: own, ...chip}, index) => (
        <ChipFrame
          key={String(own)}
          ref={index ? (own === value ? chosen : undefined) : ref}
          role="radio"
          aria-checked={own === value}
          selected={own === value}
          icon={chip.icon}
          tone={chip.tone}
          value={own}
          onPress={choose}>
          {withCount(chip.label, chip.count)}
        </ChipFrame>
      ))}
    </View>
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
                  maxFontSizeMultiplier={1.5}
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
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.searchInput,
          type.body,
          {
            borderColor: colors.border,
            color: colors.text,
            backgroundColor: colors.card,
          },
        ]}
        {...rest}
      />
      {SEARCH_MARK}
      {!!value && (
        <IconButton
          icon={X}
          label="Clear"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const WITHIN_CHIP = {flexShrink: 1, minWidth: 0};
const TABS = {paddingHorizontal: 4};

const Sideways = steadyFrame(styled(ScrollView).attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
})`
  flex-grow: 0;
  flex-shrink: 1;
`);

const styles = StyleSheet.create({
  search: {flexDirection: 'row', alignItems: 'center'},
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 0,
    paddingHorizontal: 44,
    borderWidth: 1,
    borderRadius: 23,
  },
  clear: {position: 'absolute', right: 2},
  chips: {flexDirection: 'row', alignItems: 'center', columnGap: 8},
  wrapping: {flexWrap: 'wrap'},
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
