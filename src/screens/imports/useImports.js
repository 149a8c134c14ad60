// Picking, previewing, saving and undoing imports. All but the picking need the server.
import {useEffect, useState} from 'react';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {v4 as newId} from 'uuid';
import {IMPORT_LIMITS, TOO_LARGE} from '~domain/imports/importKinds';
import {pickFrom} from '~hooks/picking';
import {useDevice} from '~hooks/useDevice';
import {useOnlineChange} from '~hooks/useOnlineChange';
import {files} from '~native/files';

const PROGRESS_MS = 700;
const HISTORY = {queryKey: ['imports']};

export const NEEDS_CONNECTION = 'Importing needs a connection.';
const NO_ANSWER =
  'The server did not answer. Try again: nothing is done twice.';

// `file` is `{id, name, source}`, or null.
export const useImportFile = () => {
  const device = useDevice();
  const [file, setFile] = useState(null);
  useEffect(
    () => (file ? () => files.release(file.source) : undefined),
    [file],
  );

  const choose = async () => {
    const [picked] = await pickFrom(device, 'files', {many: false});
    if (picked?.sizeBytes > IMPORT_LIMITS.fileBytes) {
      throw new Error(TOO_LARGE);
    }
    if (picked) {
      const name = picked.name ?? 'Your file';
      setFile({id: newId(), name, source: await picked.open()});
    }
  };
  return {file, choose, drop: () => setFile(null)};
};

// `choices` are the kind, the corrected columns and the answers to the server's questions.
const uploadOf = ({name, source}, {columns, ...choices}) => ({
  part: files.formPart(source),
  fields: {...choices, columns: JSON.stringify(columns), fileName: name},
});

export const useImportPreview = (file, choices) => {
  const device = useDevice();
  const [sent, onSent] = useState(0);
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['importPreview', file.id, choices],
    queryFn: ({signal}) =>
      device.session.officeApi.imports.preview(uploadOf(file, choices), {
        signal,
        onSent,
      }),
    placeholderData: keepPreviousData,
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  return {preview: data, error, isFetching, sent, retry: () => refetch()};
};

// The latest imports. They are read again while one runs, or `isExpecting` one.
export const useImportHistory = ({isExpecting} = {}) => {
  const device = useDevice();
  const offline = useSelector(state => !!state.connection.trouble);
  const {data, error, refetch} = useQuery({
    ...HISTORY,
    queryFn: ({signal}) => device.session.officeApi.imports.list(signal),
    refetchInterval: ({state}) =>
      (isExpecting ||
        state.data?.items.some(each => each.state === 'running')) &&
      PROGRESS_MS,
    enabled: !offline,
    gcTime: 0,
  });
  return {imports: data?.items ?? [], error, offline, retry: () => refetch()};
};

export const useImportChanges = () => {
  const queries = useQueryClient();
  const online = useOnlineChange();
  const change = call =>
    online(api => call(api.imports), NO_ANSWER).finally(() => {
      queries.invalidateQueries(HISTORY);
    });
  return {
    save: (file, choices) => change(api => api.save(uploadOf(file, choices))),
    undo: id => change(api => api.undo(id)),
  };
};
