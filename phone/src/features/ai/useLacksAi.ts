import { aiEndpoints } from '@clicker/core/api/ai';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../accounts/useAccounts';

/** False while the server cannot be asked. */
export function useLacksAi(): boolean {
  const { server } = useAccount();
  const { data } = useQuery({
    queryKey: ['AI status'],
    queryFn: () => server.call(aiEndpoints.status, {}).catch(() => null),
    staleTime: 'static',
  });
  return data?.isSetUp === false;
}
