// A record as it last was. A form stays open on it when someone else deletes it,
// so that what was typed is not thrown away.
import {useState} from 'react';

export const useLastKnown = (id, record) => {
  const [last, setLast] = useState(record);
  if (record && record !== last) {
    setLast(record);
  }
  return record ?? (last?.id === id ? last : undefined);
};
