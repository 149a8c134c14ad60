// Work that has not reached the server, beyond the member's own queue.
import {useSelector} from 'react-redux';
import {shareFiles} from '~native/share';
import {useDevice} from './useDevice';

export const shareUnsentText = text =>
  shareFiles([
    {
      name: 'Unsent work.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    },
  ]);

// What this user saved under memberships that have ended.
export const useFormerWork = () => {
  const {outbox} = useDevice();
  const {user, memberId} = useSelector(state => state.account);
  const queues = useSelector(state => state.outbox);
  const uploads = useSelector(state => state.uploads);
  const isLeft = item => !item.sent && item.userId === user?.id;
  const memberIds = Object.keys(queues).filter(
    id =>
      id !== memberId && [...queues[id], ...(uploads[id] ?? [])].some(isLeft),
  );
  return {
    writes: memberIds.flatMap(id => queues[id].filter(isLeft)),
    discard: () => Promise.all(memberIds.map(outbox.discardAllOf)),
  };
};
