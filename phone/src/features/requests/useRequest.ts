import type { SignedIn } from '@clicker/core/accounts/credentials';
import type { Endpoint, SignedInEndpoint } from '@clicker/core/api/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWhileMounted } from '../../store/useWhileMounted';
import { useAccount, useAccounts } from '../accounts/useAccounts';
import { ExplainedError } from './explained-error';

/**
 * Calls the server as the current account. It syncs first, so that the server knows the rows that
 * the request names, and again afterwards, so that the screens show what the request changed.
 */
export function useRequest<Body, Reply>(
  endpoint: SignedInEndpoint<Body, Reply>,
  onDone?: (reply: Reply, body: Body) => void,
): UseMutationResult<Reply, Error, Body> {
  const { server, syncer } = useAccount();
  return useMutation({
    async mutationFn(body) {
      await syncer.sync();
      const reply = await server.call(endpoint, body);
      await syncer.sync();
      return reply;
    },
    onSuccess: useWhileMounted(onDone),
  });
}

export function useSignedOutRequest<Body, Reply>(
  endpoint: Endpoint<Body, Reply>,
  onDone: (body: Body) => void,
): UseMutationResult<Reply, Error, Body> {
  const { api } = useAccounts();
  const done = useWhileMounted(onDone);
  return useMutation({
    mutationFn: (body) => api.call(endpoint, body),
    onSuccess: (_reply, body) => done(body),
  });
}

/**
 * Calls an endpoint that signs somebody in, and opens their account. That replaces every screen,
 * unless the account is open already: then `onRenewed` is called.
 */
export function useEnter<Body>(
  endpoint: Endpoint<Body, SignedIn>,
  onRenewed?: () => void,
): UseMutationResult<void, Error, Body> {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const renewed = useWhileMounted(onRenewed);
  return useMutation({
    async mutationFn(body) {
      const open = accounts.state.getState().current;
      const signedIn = await accounts.api.call(endpoint, body);
      if (open && open.id !== signedIn.user.id) throw new ExplainedError(t('account.notThisOne'));
      await accounts.enter(signedIn).catch((cause: unknown) => {
        // The server has done its part, so a slip or a code will not work a second time.
        throw new ExplainedError(t('account.readyButUnsaved'), { cause });
      });
      if (open) renewed();
    },
  });
}
