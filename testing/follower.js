// Follows the feed as a device does. `held` has a Map of records for each kind.
import {byKind} from '../domain/records/kinds.js';

export const follower = user => {
  const held = byKind(() => new Map());
  let cursor = '';
  const pull = async () => {
    const pages = [];
    do {
      const page = await user.get(`/changes?since=${cursor}`);
      pages.push(page);
      if (page.reset) {
        Object.values(held).forEach(records => records.clear());
      }
      for (const [kind, records] of Object.entries(page.changes)) {
        records.forEach(record => held[kind].set(record.id, record));
      }
      for (const [kind, ids] of Object.entries(page.removed)) {
        ids.forEach(id => held[kind].delete(id));
      }
      cursor = page.cursor;
    } while (pages.at(-1).more);
    return pages;
  };
  return {user, held, pull};
};
