// What is left to someone who is signed in and belongs to no business.
import {Button, Text} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {useDeletionRequest} from '~hooks/useDeletionRequest';
import {useDevice} from '~hooks/useDevice';
import {useWatch} from '~hooks/useWatch';
import {FormerWork} from '~screens/sync/FormerWork';

const ASK_EVERY_MS = 15000;

export const WithoutBusiness = () => {
  const {account} = useDevice();
  const {user} = useAccount();
  const deletion = useDeletionRequest();
  useWatch(account.recheck, ASK_EVERY_MS);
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
