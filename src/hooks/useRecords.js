// Reading records. They come from this device, unsent work included.
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {lruMemoize} from '@reduxjs/toolkit';
import isSame from 'fast-deep-equal';
import {useDevice} from './useDevice';
import {useShownView} from './useWhileShown';

// `select` must give something that stays the same object while nothing changes.
export const useView = select => {
  const view = useShownView();
  return useSyncExternalStore(view.subscribe, () => select(view.get()));
};

// Something small that a steady `derive(tables)` makes. It renders again only when that differs in content.
export const useDerived = (derive, isAlike = isSame) =>
  useView(
    useMemo(
      () =>
        lruMemoize(({tables}) => derive(tables), {
          resultEqualityCheck: isAlike,
        }),
      [derive, isAlike],
    ),
  );

// Every table, by kind. It renders again at any change; prefer the hooks below.
export const useTables = () => useView(({tables}) => tables);

// Gives `readTables()`, for the records as they stand at a tap. It never renders again.
export const useReadTables = () => {
  const {view} = useDevice();
  return useCallback(() => view.get().tables, [view]);
};

// A table has `.all`, `.get(id)` and `.by(field, value)`. Copy before you sort.
export const useTable = kind => useView(({tables}) => tables[kind]);

// The server keeps a record's stamps to itself, and no screen reads them.
const readsTheSame = (record, other) =>
  record === other ||
  isSame({...record, stamps: null}, {...other, stamps: null});

// Applying the queue again, and the server's answer to a save, give copies that need not be drawn again.
export const useRecord = (kind, id) =>
  useDerived(
    useCallback(tables => tables[kind].get(id), [kind, id]),
    readsTheSame,
  );

export const useRelated = (kind, field, value) =>
  useView(({tables}) => tables[kind].by(field, value));

export const useBusiness = () => useView(({tables}) => tables.business.all[0]);

export const useIsUnsent = id => useView(({isUnsent}) => isUnsent(id));
