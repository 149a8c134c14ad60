// What a link from an email shows until the server has accepted it.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Button, LoadingState, PlainPage} from '~components/kit';
import {goHome} from '~routes/navigation';
import {AccountFrame} from './AccountFrame';

const titleOf = ({code}) =>
  ['seat_limit', 'read_only'].includes(code)
    ? 'You cannot join just yet'
    : 'This link could not be opened';

// `advice` says how to get a link that works, or `renewal` is the action that does.
export const LinkOutcome = ({query: {error, refetch}, advice, renewal}) => {
  if (!error) {
    return (
      <PlainPage>
        <LoadingState message="Opening your link…" />
      </PlainPage>
    );
  }
  const isDead = !!error.fields?.token;
  return (
    <AccountFrame
      icon={CircleAlert}
      tone="danger"
      title={isDead ? 'This link no longer works' : titleOf(error)}
      message={[error.message, isDead && advice].filter(Boolean).join(' ')}>
      {isDead && renewal && <Button variant="main" {...renewal} />}
      {!isDead && (
        <Button variant="main" label="Retry" onPress={() => refetch()} />
      )}
      <Button variant="outline" label="Go to the start" onPress={goHome} />
    </AccountFrame>
  );
};
