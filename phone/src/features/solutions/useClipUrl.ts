import { contentEndpoints } from '@clicker/core/api/content';
import type { ShownQuestion } from '@clicker/core/rows/question';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device/useDevice';
import { useAccount } from '../accounts/useAccounts';

/** The address of the question's own clip, or else of its topic's. Offline there is none. */
export function useClipUrl({ topicId, bankId }: ShownQuestion): string | null {
  const { server } = useAccount();
  const { serverUrl } = useDevice().network;
  const { data } = useQuery({
    queryKey: ['clips', topicId],
    queryFn: topicId
      ? () => server.call(contentEndpoints.clips, { topicIds: [topicId] })
      : skipToken,
    staleTime: 'static',
  });

  const clips = data?.clips ?? [];
  const clip = clips.find((each) => each.bankId === bankId) ?? clips.find((each) => !each.bankId);
  return clip ? `${serverUrl.replace(/\/$/, '')}/clips/${clip.id}` : null;
}
