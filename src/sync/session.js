// The background work of one signed-in member. It ends when they sign out.
import {createExportsApi} from '~services/exportsApi';
import {createFilesApi} from '~services/filesApi';
import {createOfficeApi} from '~services/officeApi';
import {createRecordsApi} from '~services/recordsApi';
import {startFeed} from './feed';
import {startFileSync} from './files/fileSync';
import {startUploader} from './files/uploader';
import {createKeptReports} from './keptReports';
import {whenIdle} from './loop';
import {createOlderRecords} from './olderRecords';
import {startReplay} from './replay';
import {startRescueWatch} from './rescue/watch';
import {createRestoreRetries} from './restoreRetries';
import {createSentLog} from './sentLog';

export const startSession = (device, memberId) => {
  const {store, cache, http} = device;
  const ending = new AbortController();
  const session = {
    memberId,
    signal: ending.signal,
    api: createRecordsApi(http, memberId),
    filesApi: createFilesApi(device, memberId),
    exportsApi: createExportsApi(http, memberId),
    officeApi: createOfficeApi(http, memberId),
    sentLog: createSentLog(device, memberId),
  };
  session.keptReports = createKeptReports(device, session);
  session.older = createOlderRecords(device, session);

  // Each has `nudge` (something changed) and `wake` (worth trying now).
  const senders = [
    startRescueWatch(device, session),
    startReplay(device, session),
    startUploader(device, session),
    startFileSync(device, session),
  ];
  const wakeSenders = () => senders.forEach(sender => sender.wake());
  const nudgeSenders = () => senders.forEach(sender => sender.nudge());

  const retryAfterRestore = createRestoreRetries(device, memberId);
  let reviewedGeneration = null;
  const feed = startFeed(device, session, async ({recovered, page}) => {
    // A changed business may be one that has just subscribed.
    if (recovered || page.changes.business) {
      wakeSenders();
    }
    await device.repairs.resumeSends();
    await retryAfterRestore();
    await session.older.evict();
    await session.keptReports.review();
    if (reviewedGeneration !== page.generation) {
      await session.sentLog.review();
      reviewedGeneration = page.generation;
    }
  });

  const stops = [store.subscribe(nudgeSenders), cache.subscribe(nudgeSenders)];

  return Object.assign(session, {
    refresh: () => {
      wakeSenders();
      return feed.wake();
    },
    // Once all that can be sent just now has been.
    whenIdle: () => whenIdle(senders),
    end: () => {
      stops.forEach(stop => stop());
      ending.abort();
      return Promise.all([feed, ...senders].map(loop => loop.done));
    },
  });
};
