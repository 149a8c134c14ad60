// The country's words for tax and its way with dates: as an invoice or quote froze them, or today's.
import {useMemo} from 'react';
import {localWordsOf, WORDING_EDITION} from '~domain/paper/localWords';
import {useView} from './useRecords';

export const useLocalWords = frozen => {
  const country = useView(({tables}) => tables.business.all[0]?.country);
  return useMemo(
    () =>
      localWordsOf(frozen ?? {business: {country}, edition: WORDING_EDITION}),
    [frozen, country],
  );
};
