import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { localDateOf } from '../../device/local-date';
import { useDevice } from '../../device/useDevice';
import { useAccount } from '../accounts/useAccounts';

/** State that outlasts its screen while the app runs that day, so that a teacher can switch tools. */
export function useKept<Value>(name: string): [Value | undefined, (value: Value) => void] {
  const queries = useQueryClient();
  const [openedAt] = useState(useDevice().now);
  const queryKey = ['kept', useAccount().id, localDateOf(openedAt), name];
  const { data } = useQuery<Value>({ queryKey, queryFn: skipToken, gcTime: Infinity });
  return [data, (value) => queries.setQueryData(queryKey, value)];
}
