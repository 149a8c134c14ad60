// What the server says of whoever runs it: their links, and the stores that it takes.
import {useQuery} from '@tanstack/react-query';
import {useDevice} from './useDevice';

export const useService = options => {
  const {account} = useDevice();
  return useQuery({
    queryKey: ['service'],
    queryFn: account.service,
    ...options,
  });
};
