import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {PUBLIC_SCOPE} from '../../services/cache/queryClient';
import {searchClubs} from '../../services/clubs';

export const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 200;

export function useClubSearch(text: string) {
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: [PUBLIC_SCOPE, 'clubSearch', query],
    queryFn: () => searchClubs(query),
    enabled: Array.from(query).length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    meta: {isPersisted: false},
  });
}
