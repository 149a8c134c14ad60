// What is left to someone who is signed in and belongs to no business.
import {Button, Text} from '~components/kit';
import {useAccount, useAccountActions} from '~hooks/useAccount';
import {useDeletionRequest} from '~hooks/useDeletionRequest';
import {FormerWork} from '~screens/sync/FormerWork';
import {usePolling} from './usePolling';

const ASK_EVERY_MS = 15000;

export const WithoutBusiness = () => {
  const account = useAccountActions();
  const {user} = useAccount();
  const deletion = useDeletionRequest();
  usePolling(account.recheck, ASK_EVERY_MS);
  return (
    <>
      <FormerWork />
      <Text variant="small" color="muted" align="center">
        Signed in as {user?.email}
      </Text>
      <Button
        variant="outline"
        label="Sign out"
        onPress={() => account.signOut()}
      />
      <Button
        variant="link"
        label={deletion.label}
        disabled={!!deletion.requestedAt}
        onPress={deletion.request}
      />
    </>
  );
};
