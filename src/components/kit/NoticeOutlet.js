// Draws the current toast and question.
import {useCallback, useEffect, useId, useSyncExternalStore} from 'react';
import {AccessibilityInfo, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled from 'styled-components/native';
import {useLayout, useTextRoom} from '~hooks/useLayout';
import {DialogLayer} from '~native/DialogLayer';
import {paint, useLook} from '~theme';
import {hideToast, openOutlet, readNotices, watchNotices} from '~utils/notices';
import {Button} from './Button';
import {Stack} from './layout';
import {IconTile} from './marks';
import {TapShield, useShieldOnLeaving, useShieldOnOpening} from './TapShield';
import {Text} from './Text';

// One that is `high` lies over the header, clear of work at the bottom of the screen.
// Only its buttons take taps, so it never blocks what is under it.
const Toast = ({toast}) => {
  const {message, action, tone, high} = toast;
  const {colors, shadows} = useLook();
  const room = useTextRoom(130);
  const {top, bottom} = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.tone ? 8000 : 4000,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const act = ({onPress}) => {
    hideToast();
    return onPress();
  };

  return (
    <View
      pointerEvents="box-none"
      style={[styles.toastArea, high ? {top: top + 8} : {bottom: bottom + 88}]}>
      <View
        pointerEvents="box-none"
        role={tone === 'danger' ? 'alert' : 'status'}
        style={[
          styles.toast,
          {
            backgroundColor: colors.card,
            boxShadow: shadows.floating,
            borderColor: colors[tone ?? 'accent'],
          },
        ]}>
        <View pointerEvents="none" style={[room, styles.toastText]}>
          <Text>{message}</Text>
        </View>
        {[action]
          .flat()
          .filter(Boolean)
          .map(each => (
            <Button
              key={each.label}
              variant="link"
              label={each.label}
              onPress={() => act(each)}
            />
          ))}
      </View>
    </View>
  );
};

const Question = ({
  title,
  message,
  tone = 'info',
  icon,
  extra,
  choices,
  cancel = 'Cancel',
  answer,
}) => {
  const dismiss = useCallback(() => answer(null), [answer]);
  // A phone on its side has no height to spare.
  const {short} = useLayout();
  useShieldOnOpening(answer);
  useShieldOnLeaving();
  return (
    <DialogLayer label={title} onClose={dismiss}>
      <Scrim>
        <Dialog style={short && WIDE}>
          <ScrollView contentContainerStyle={DIALOG_CONTENT}>
            <Stack align="center" gap={8}>
              {!short && (
                <IconTile
                  round
                  size={56}
                  tone={tone}
                  icon={
                    icon ??
                    (tone === 'info' ? CircleQuestionMark : TriangleAlert)
                  }
                />
              )}
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              {!!message && (
                <Text color="muted" align="center">
                  {message}
                </Text>
              )}
            </Stack>
            {extra}
            <Stack gap={8}>
              {choices.map(({label, value, variant}) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant}
                  onPress={() => answer(value)}
                />
              ))}
              {!!cancel && (
                <Button variant="outline" label={cancel} onPress={dismiss} />
              )}
            </Stack>
          </ScrollView>
        </Dialog>
      </Scrim>
      <TapShield />
    </DialogLayer>
  );
};

export const NoticeOutlet = () => {
  const id = useId();
  const {questions, toast, outlets} = useSyncExternalStore(
    watchNotices,
    readNotices,
  );
  useEffect(() => openOutlet(id), [id]);

  if (outlets[outlets.length - 1] !== id) {
    return null;
  }
  return (
    <>
      {toast && <Toast toast={toast} />}
      {questions.length ? <Question {...questions[0]} /> : <TapShield />}
    </>
  );
};

const WIDE = {maxWidth: 520};
const DIALOG_CONTENT = {padding: 20, gap: 18};

const styles = StyleSheet.create({
  toastArea: {position: 'absolute', left: 16, right: 16, alignItems: 'center'},
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderWidth: 1,
    borderLeftWidth: 4,
    borderRadius: 12,
  },
  toastText: {padding: 14},
});

const Scrim = styled.View`
  flex: 1;
  padding: 20px;
  align-items: center;
  justify-content: center;
  background-color: ${paint('scrim')};
`;

const Dialog = styled.View`
  width: 100%;
  max-width: 340px;
  max-height: 100%;
  border-radius: 20px;
  background-color: ${paint('card')};
`;
