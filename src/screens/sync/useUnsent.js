// What can be done about work that has not reached the server.
import {useSelector} from 'react-redux';
import {useDevice} from '~hooks/useDevice';
import {shareFiles} from '~native/share';

export const shareUnsentText = text =>
  shareFiles([
    {
      name: 'Unsent work.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(text),
    },
  ]);

// The actions of sync/repairs.js.
export const useRepairs = () => useDevice().repairs;

// How many sent writes a restored server may have lost, and the two answers.
export const useRestoreOffer = () => {
  const device = useDevice();
  return {
    offered: useSelector(state => state.connection.offered),
    sendAgain: () => device.session.sentLog.sendAgain(),
    dismissOffer: () => device.session.sentLog.dismissOffer(),
  };
};

// What this user saved under memberships that have ended.
export const useFormerWork = () => {
  const repairs = useRepairs();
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
    discard: () => Promise.all(memberIds.map(repairs.discardAllOf)),
  };
};
