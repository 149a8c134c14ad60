// A sheet rises from the bottom of a phone and sits in the middle of a tablet.
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import {useLayout} from '~hooks/useLayout';
import {paint} from '~theme';
import {readNotices, showingFailure} from '~utils/notices';
import {IconButton} from './Button';
import {Row, Stack} from './layout';
import {NoticeOutlet} from './NoticeOutlet';
import {ListRow} from './rows';
import {noteTouch, useShieldOnLeaving, useShieldOnOpening} from './TapShield';
import {Text} from './Text';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

// Android's back button reaches the sheet even when a question covers it.
const closeTopmost = onClose => {
  const [question] = readNotices().questions;
  return question ? question.answer(null) : onClose();
};

// The dimmed ground of a sheet or the drawer. A tap on it closes them.
export const Overlay = ({label, onClose, style, children}) => {
  useShieldOnOpening();
  useShieldOnLeaving();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={() => closeTopmost(onClose)}>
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
    </Modal>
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
  return (
    <Overlay label={title} onClose={onClose} style={wide ? CENTRED : AT_BOTTOM}>
      <Panel
        edges={wide ? [] : ['bottom', 'left', 'right']}
        $wide={wide}
        style={!scroll && TALL}>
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
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={BODY}>
            {children}
          </ScrollView>
        ) : (
          <Stack grow gap={0}>
            {children}
          </Stack>
        )}
        {footer && (
          <Stack gap={8} style={FOOTER}>
            {footer}
          </Stack>
        )}
      </Panel>
    </Overlay>
  );
};

// iOS cannot open a camera, a share sheet or another sheet until this one has gone.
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
const TALL = {height: 680};
const BODY = {padding: 16, paddingTop: 4, gap: 12};
const FOOTER = {padding: 16, paddingTop: 8};

const Scrim = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${paint('scrim')};
`;

const Panel = styled(SafeAreaView)`
  width: 100%;
  max-width: 520px;
  max-height: 90%;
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
