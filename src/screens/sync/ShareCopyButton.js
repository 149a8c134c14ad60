// Hands over, as text, work that can no longer be sent.
import {Button} from '~components/kit';
import {useAccount} from '~hooks/useAccount';
import {writesAsText} from '~utils/writeWording';
import {shareUnsentText} from './useUnsent';

export const ShareCopyButton = ({writes}) => {
  const {user} = useAccount();
  const share = () => {
    const author = [user.name, user.email].filter(Boolean).join(', ');
    return shareUnsentText(writesAsText(writes, `Unsent work of ${author}`));
  };
  return <Button variant="main" label="Share a copy" onPress={share} />;
};
