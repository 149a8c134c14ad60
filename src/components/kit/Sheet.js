// A sheet rises from the bottom of a phone and sits in the middle of a tablet.
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import {useIsInFront} from '~hooks/useIsInFront';
import {useLayout} from '~hooks/useLayout';
import {ModalLayer} from '~native/ModalLayer';
import {FieldScroll} from '~native/typing';
import {paint} from '~theme';
import {readNotices, showingFailure} from '~utils/notices';
import {IconButton} from './Button';
import {Row, Stack} from './layout';
import {NoticeOutlet} from './NoticeOutlet';
import {ListRow} from './rows';
import {SlidingPanel} from './SlidingPanel';
import {noteTouch, useShieldOnLeaving, useShieldOnOpening} from './TapShield';
import {Text} from './Text';

// Android's back button reaches the sheet even when a question covers it.
const closeTopmost = onClose => {
  const [question] = readNotices().questions;
  return question ? question.answer(null) : onClose();
};

// The dimmed ground of a sheet or the drawer. A tap on it closes them.
// When another screen opens, as from a reminder, it waits for its own to be back.
export const Overlay = ({label, onClose, style, children}) => {
  useShieldOnOpening();
  useShieldOnLeaving();
  const inFront = useIsInFront();
  return (
    <ModalLayer
      label={label}
      visible={inFront}
      onClose={() => closeTopmost(onClose)}>
      <SafeAreaProvider>
        <Scrim behavior="padding" style={style}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPressIn={noteTouch}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </Scrim>
        <NoticeOutlet />
      </SafeAreaProvider>
    </ModalLayer>
  );
};

export const Sheet = ({
  open = true,
  title,
  subtitle,
  onClose,
  scroll = true,
  footer,
  children,
}) => {
  const {wide} = useLayout();
  if (!open) {
    return null;
  }
  const heading = (
    <>
      {!wide && <Handle />}
      <Heading>
        <Stack grow gap={0}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          )}
        </Stack>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Heading>
    </>
  );
  const body = scroll ? (
    <FieldScroll
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={BODY}>
      {children}
    </FieldScroll>
  ) : (
    <Stack grow gap={0}>
      {children}
    </Stack>
  );
  return (
    <Overlay label={title} onClose={onClose} style={wide ? CENTRED : AT_BOTTOM}>
      <SlidingPanel
        fixed={wide}
        onClose={onClose}
        style={[SIZE, !scroll && TALL]}>
        {grip => (
          <Panel edges={wide ? [] : ['bottom', 'left', 'right']} $wide={wide}>
            {grip(heading)}
            {body}
            {footer && (
              <Stack gap={8} style={FOOTER}>
                {footer}
              </Stack>
            )}
          </Panel>
        )}
      </SlidingPanel>
    </Overlay>
  );
};

// iOS cannot open a camera or a share sheet until this one has gone.
export const afterClosing = action =>
  Platform.OS === 'ios'
    ? setTimeout(() => showingFailure(action), 300)
    : showingFailure(action);

export const ActionSheet = ({actions, ...sheet}) => (
  <Sheet {...sheet}>
    <Stack gap={2}>
      {actions.filter(Boolean).map(({label, detail, onPress, ...row}) => (
        <ListRow
          key={label}
          {...row}
          label={detail ? `${label}. ${detail}` : label}
          title={label}
          subtitle={detail}
          chevron={false}
          onPress={() => {
            sheet.onClose();
            afterClosing(onPress);
          }}
        />
      ))}
    </Stack>
  </Sheet>
);

const CENTRED = {alignItems: 'center', justifyContent: 'center'};
const AT_BOTTOM = {alignItems: 'center', justifyContent: 'flex-end'};
const SIZE = {width: '100%', maxWidth: 520, maxHeight: '90%'};
const TALL = {height: 680};
const BODY = {padding: 16, paddingTop: 4, gap: 12};
const FOOTER = {padding: 16, paddingTop: 8};

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${paint('scrim')};
`;

const Panel = styled(SafeAreaView)`
  flex-grow: 1;
  flex-shrink: 1;
  overflow: hidden;
  border-radius: ${({$wide}) => ($wide ? '20px' : '20px 20px 0 0')};
  background-color: ${paint('card')};
`;

const Handle = styled.View`
  width: 40px;
  height: 4px;
  margin-top: 8px;
  align-self: center;
  border-radius: 2px;
  background-color: ${paint('border')};
`;

const Heading = styled(Row)`
  padding: 8px 6px 4px 16px;
`;
