// What stands in for a screen that cannot be opened, by a link or otherwise.
import {Suspense, useState} from 'react';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {
  BlankState,
  Button,
  LoadingState,
  Page,
  PlainPage,
  SectionBoundary,
  useReadOnlyNotice,
} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useSignOut} from '~hooks/useSignOut';
import {useSyncStatus} from '~hooks/useSyncStatus';
import {QuietWhileHidden} from '~hooks/useWhileShown';
import {goHome} from './navigation';

const HOME = {label: 'Go to the start', onPress: goHome};

export const FirstLoad = () => {
  const {offline, refresh} = useSyncStatus();
  const signOut = useSignOut();
  const ways = (
    <>
      <Button variant="outline" label="Retry" onPress={refresh} />
      <Button variant="link" label="Sign out" onPress={signOut} />
    </>
  );
  return (
    <PlainPage>
      {offline ? (
        <BlankState
          icon={CloudOff}
          title="The server cannot be reached"
          message="This phone needs a signal once to load your business. After that it works offline.">
          {ways}
        </BlankState>
      ) : (
        <LoadingState message="Loading your business…">{ways}</LoadingState>
      )}
    </PlainPage>
  );
};

export const UnknownLink = () => (
  <PlainPage>
    <BlankState
      icon={MapPinOff}
      title="This link leads nowhere"
      message="It may have been cut short or mistyped."
      action={HOME}
    />
  </PlainPage>
);

const NotForRole = () => (
  <Page title="No access">
    <BlankState
      icon={Lock}
      title="Not available for your role"
      message="Ask the owner if you need it for your work."
      action={HOME}
    />
  </Page>
);

const NotWhileReadOnly = () => (
  <Page title="Read-only" banners={false}>
    <BlankState
      icon={Lock}
      title="Changes are not available"
      {...useReadOnlyNotice()}
    />
  </Page>
);

// A form that is open when read-only begins stays open, so that what was typed is not thrown away.
const WriteGuard = ({children}) => {
  const {readOnly} = useAccount();
  const [opened, setOpened] = useState(!readOnly);
  if (!readOnly && !opened) {
    setOpened(true);
  }
  return opened ? children : <NotWhileReadOnly />;
};

const MemberGuard = ({needs = 'work', writes, children}) => {
  const {stage, loaded, can} = useAccount();
  if (stage !== 'ready') {
    return null;
  }
  if (!loaded) {
    return <FirstLoad />;
  }
  if (!can(needs)) {
    return <NotForRole />;
  }
  return writes ? <WriteGuard>{children}</WriteGuard> : children;
};

const onOwnPage = failure => (
  <Page title="Something went wrong" banners={false}>
    {failure}
  </Page>
);

export const Guarded = ({entry, navigation, children}) => {
  const screen = (
    <SectionBoundary name="This screen" fallback={onOwnPage}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </SectionBoundary>
  );
  const membersOnly = String(entry.stages) === 'ready';
  return membersOnly ? (
    <MemberGuard needs={entry.needs} writes={entry.writes}>
      <QuietWhileHidden navigation={navigation}>{screen}</QuietWhileHidden>
    </MemberGuard>
  ) : (
    screen
  );
};
