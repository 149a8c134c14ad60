// Brings what an earlier release stored on this device up to today's format.
// A released migration is never edited. A new kind or field needs none.

// The first takes format 1 to 2, and so on. Each may change any of:
//   write      a queued write, or one in the log of sent writes
//   state      the stored slices, as a whole
//   cacheHead  what describes the cache
const MIGRATIONS = [
  {
    write: write => ({...write, schema: 1}),
    // What was typed for a receipt was kept with its upload, and is now a draft.
    state: state => ({
      ...state,
      drafts: Object.fromEntries(
        Object.entries(state.uploads ?? {}).map(([memberId, uploads]) => [
          memberId,
          Object.fromEntries(
            uploads
              .filter(({typed}) => typed)
              .map(({id, typed}) => [`receipt/${id}`, {values: typed}]),
          ),
        ]),
      ),
    }),
    cacheHead: head => ({
      ...head,
      serverSchema: 1,
      kinds: [
        'business',
        'members',
        'invites',
        'customers',
        'jobs',
        'visits',
        'timeEntries',
        'documents',
        'expenses',
        'invoices',
        'payments',
      ],
    }),
  },
];

export const DEVICE_FORMAT = MIGRATIONS.length + 1;

export const upgraded = (part, format, stored) =>
  MIGRATIONS.slice(format - 1).reduce(
    (value, migration) => migration[part]?.(value) ?? value,
    stored,
  );

export const upgradedState = (format, state) => ({
  ...upgraded('state', format, state),
  outbox: Object.fromEntries(
    Object.entries(state.outbox).map(([memberId, writes]) => [
      memberId,
      writes.map(write => upgraded('write', format, write)),
    ]),
  ),
});
