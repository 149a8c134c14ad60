// Every customer in order of name, ready for `searchCustomers`.
import {useEffect, useMemo} from 'react';
import {customerTextOf, sortedByName} from '~domain/search/customerSearch';
import {useTable} from './useRecords';

// About 5 ms of a phone's time.
const READ_AT_ONCE = 500;

export const useCustomersByName = () => {
  const {all} = useTable('customers');
  // Their search texts are made between frames, so that the first key does not wait for thousands.
  useEffect(() => {
    let timer;
    const readFrom = start => {
      if (start < all.length) {
        timer = setTimeout(() => {
          all.slice(start, start + READ_AT_ONCE).forEach(customerTextOf);
          readFrom(start + READ_AT_ONCE);
        });
      }
    };
    readFrom(0);
    return () => clearTimeout(timer);
  }, [all]);
  return useMemo(() => sortedByName(all), [all]);
};
