// Asks the server, once, about the token that a link from an email carries.
import {useQuery} from '@tanstack/react-query';
import {useRoute} from '@react-navigation/native';

export const useMailLink = ask => {
  const {name, params} = useRoute();
  const token = params?.token ?? '';
  const query = useQuery({
    queryKey: ['link', name, token],
    queryFn: () => ask(token),
    staleTime: Infinity,
    gcTime: 0,
  });
  return {token, query};
};
