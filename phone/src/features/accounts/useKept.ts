import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useToday } from '../../device/useToday';
import { useAccount } from './useAccounts';

/** State that outlasts its screen while the app runs that day. */
export function useKept<Value>(name: string): [Value | undefined, (value: Value) => void] {
  const queries = useQueryClient();
  const queryKey = ['kept', useAccount().id, useToday(), name];
  const { data } = useQuery<Value>({ queryKey, queryFn: skipToken, gcTime: Infinity });
  return [data, (value) => queries.setQueryData(queryKey, value)];
}
