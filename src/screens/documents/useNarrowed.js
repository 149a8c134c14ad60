// The documents that pass a filter and a search. A receipt is also found by its expense.
import {useMemo} from 'react';
import {EXPENSE_CATEGORY_NAMES} from '~domain/records/expenses/kind';
import {useMoney} from '~hooks/useMoney';
import {useView} from '~hooks/useRecords';
import {narrowed} from './documentList';

export const useNarrowed = (documents, filter, query) => {
  const money = useMoney();
  const expenses = useView(({tables}) => (query ? tables.expenses : null));
  return useMemo(
    () =>
      narrowed(documents, filter, query, ({id}) =>
        expenses
          .by('documentId', id)
          .flatMap(({category, amount}) => [
            EXPENSE_CATEGORY_NAMES[category],
            money(amount),
            amount,
          ]),
      ),
    [documents, filter, query, expenses, money],
  );
};
