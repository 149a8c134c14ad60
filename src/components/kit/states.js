// What a screen says in place of its content, or above it.
import {Component} from 'react';
import {ActivityIndicator} from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';
import {useLayout} from '~hooks/useLayout';
import {useLook} from '~theme';
import {showingFailure} from '~utils/notices';
import {Button} from './Button';
import {Card} from './Card';
import {Stack, Touch} from './layout';
import {IconTile} from './marks';
import {Icon, Text} from './Text';

// With large text or a way to dismiss it, the action goes under the words, which need the width.
export const Banner = ({message, tone = 'warning', icon, action, onClose}) => {
  const {tint, text} = useLook().tones[tone];
  const {wide, short, largeText} = useLayout();
  const isStacked = (!!onClose || largeText) && !wide && !short;
  const actionButton = action && (
    <StripAction
      label={action.label}
      onPress={() => showingFailure(action.onPress)}
      style={isStacked && UNDER_WORDS}>
      <Text variant="strong" color={text}>
        {action.label}
      </Text>
    </StripAction>
  );
  return (
    <Strip
      role={tone === 'danger' ? 'alert' : 'status'}
      style={{backgroundColor: tint}}>
      {icon && <Icon icon={icon} size={18} color={text} />}
      <Stack grow gap={0}>
        <StripText variant="small" color={text}>
          {message}
        </StripText>
        {isStacked && actionButton}
      </Stack>
      {!isStacked && actionButton}
      {onClose && (
        <StripAction label="Dismiss" onPress={() => showingFailure(onClose)}>
          <Icon icon={X} size={18} color={text} />
        </StripAction>
      )}
    </Strip>
  );
};

export const BlankState = ({icon, tone, title, message, action, children}) => (
  <Middle>
    {icon && <IconTile round icon={icon} tone={tone} size={56} />}
    {!!title && (
      <Text variant="subheading" align="center">
        {title}
      </Text>
    )}
    {!!message && (
      <Explanation color="muted" align="center">
        {message}
      </Explanation>
    )}
    {action && <NextStep {...action} />}
    {children}
  </Middle>
);

export const LoadingState = ({message = 'Loading…', children}) => {
  const {colors} = useLook();
  return (
    <Middle>
      <ActivityIndicator
        aria-label={message}
        size="large"
        color={colors.primary}
      />
      <Explanation color="muted" align="center">
        {message}
      </Explanation>
      {children}
    </Middle>
  );
};

export const ErrorState = ({
  title = 'This could not be loaded',
  error,
  message = error?.message,
  onRetry,
}) => (
  <BlankState
    icon={CircleAlert}
    tone="danger"
    title={title}
    message={message}
    action={onRetry && {label: 'Retry', onPress: onRetry}}
  />
);

// A section that throws while drawing leaves the rest of the screen standing.
export class SectionBoundary extends Component {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  render() {
    const {name = 'This part', fallback, children} = this.props;
    if (!this.state.failed) {
      return children;
    }
    const failure = (
      <ErrorState
        title={`${name} could not be shown`}
        message="Your saved work is safe."
        onRetry={() => this.setState({failed: false})}
      />
    );
    return fallback ? fallback(failure) : <Card>{failure}</Card>;
  }
}

const UNDER_WORDS = {alignSelf: 'flex-start', marginTop: -10};

const Strip = styled.View`
  min-height: 44px;
  padding: 0 12px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  border-radius: 10px;
`;

const StripText = styled(Text)`
  padding: 8px 0;
`;

const StripAction = styled(Touch)`
  min-height: 44px;
  min-width: 44px;
  align-items: flex-end;
  justify-content: center;
`;

const Middle = styled.View`
  flex-grow: 1;
  padding: 28px 16px;
  align-items: center;
  justify-content: center;
  gap: 10px;
`;

const NextStep = styled(Button)`
  min-width: 140px;
  margin-top: 4px;
  padding: 6px 20px;
`;

const Explanation = styled(Text)`
  max-width: 340px;
`;
