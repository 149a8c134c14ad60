// The reports that were opened last, kept for reading with no signal.
// They live under `cache/`, so that signing out clears them.
import {can} from '~domain/records/permissions';

const MOST_KEPT = 50;

export const createKeptReports = (
  {storage, tabs, cache},
  {memberId, signal},
) => {
  const listKey = `cache/reports/${memberId}`;
  const keyOf = ({from, to}) => `${listKey}/${from}/${to}`;
  const readJson = async key => JSON.parse(await storage.getItem(key));
  const isAllowed = () => {
    const member = cache.get().tables.members.get(memberId);
    return !!member && can(member, 'reports');
  };
  let mayHoldSome = true;

  const read = period => readJson(keyOf(period)).catch(() => null);

  const keep = report =>
    tabs.lock('cache', async () => {
      if (signal.aborted || !isAllowed()) {
        return;
      }
      mayHoldSome = true;
      const earlier = (await readJson(listKey)) ?? [];
      const keys = [...new Set([keyOf(report), ...earlier])];
      await storage.removeMany(keys.splice(MOST_KEPT));
      await storage.setMany({
        [listKey]: JSON.stringify(keys),
        [keyOf(report)]: JSON.stringify(report),
      });
    });

  // Someone who is made a technician keeps no figures.
  const review = async () => {
    if (mayHoldSome && !isAllowed()) {
      await tabs.lock('cache', async () =>
        storage.removeMany([listKey, ...((await readJson(listKey)) ?? [])]),
      );
      mayHoldSome = false;
    }
  };

  return {read, keep, review};
};
