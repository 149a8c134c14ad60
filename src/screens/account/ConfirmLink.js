// The link that confirms an address. It may open far from the device that signed up.
import {useEffect} from 'react';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {Button} from '~components/kit';
import {useAccount, useAccountActions} from '~hooks/useAccount';
import {openPhoneApp} from '~native/phoneApp';
import {goHome} from '~routes/navigation';
import {AccountFrame} from './AccountFrame';
import {LinkOutcome} from './LinkOutcome';
import {useMailLink} from './useMailLink';

export const ConfirmLink = () => {
  const account = useAccountActions();
  const {user} = useAccount();
  const {query} = useMailLink(async token => {
    const confirmed = await account.confirm(token);
    // The address is confirmed whether or not this device can move on.
    await account.checkConfirmed().catch(() => {});
    return confirmed;
  });
  const email = query.data?.email;
  const signedInHere = !!email && user?.email === email;

  useEffect(() => {
    if (signedInHere) {
      goHome();
    }
  }, [signedInHere]);

  if (!email || signedInHere) {
    return (
      <LinkOutcome
        query={query}
        advice="Open the newest email, or sign in to get another."
      />
    );
  }
  const signInHere = async () => {
    await account.signOut({email});
    goHome();
  };
  return (
    <AccountFrame
      icon={BadgeCheck}
      tone="success"
      title="Email confirmed"
      message={`${email} is confirmed. Go back to the app where you signed up: it moves on by itself.`}>
      {openPhoneApp && (
        <Button variant="main" label="Open the app" onPress={openPhoneApp} />
      )}
      {user ? (
        <Button
          variant="outline"
          label={`Continue as ${user.email}`}
          onPress={goHome}
        />
      ) : (
        <Button
          variant="outline"
          label="Sign in here instead"
          onPress={signInHere}
        />
      )}
    </AccountFrame>
  );
};
