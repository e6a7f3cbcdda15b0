import { noteEndpoints } from '@clicker/core/api/notes';
import { MINUTE } from '@clicker/core/durations';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { hasProblem } from '../../../api/api-error';
import { useRead } from '../../../store/hooks';
import { pictureUriOf, readPicture } from '../../../store/pictures';
import { useAccount } from '../../accounts/useAccounts';

/** Set for a note that was opened by its code, whose photos are not on this phone. */
export const NoteCodeContext = createContext('');

/** The URI of a question's photo. Null while the phone does not have it. */
export function useBoardPicture(pictureId: string): string | null | undefined {
  const { server } = useAccount();
  const code = use(NoteCodeContext);
  const stored = useRead(readPicture, pictureId).data;
  const { data: fetched } = useQuery({
    queryKey: ['shared picture', code, pictureId],
    queryFn: () => server.call(noteEndpoints.picture, { code, pictureId }),
    enabled: code !== '' && stored === null,
    staleTime: 'static',
    // Not after a refusal, since each would count as a wrong guess at the code.
    refetchInterval: ({ state: { data, error } }) => {
      const mayYetCome = error
        ? hasProblem(error, 'offline') || hasProblem(error, 'timeout')
        : !data?.base64;
      return mayYetCome && MINUTE;
    },
  });
  return fetched?.base64 ? pictureUriOf(fetched.base64) : stored;
}
