import { useEffect } from 'react';
import { useDevice } from '../../device/useDevice';
import { useAccount } from '../accounts/useAccounts';
import { downloadChapters } from './downloads';

/** Looks for a newer list of the board's chapters on opening, and on getting a connection. */
export function useLatestChapters(board: string | undefined): void {
  const account = useAccount();
  const { network } = useDevice();

  useEffect(() => {
    if (board === undefined) return undefined;
    // Offline, the last list that was downloaded serves.
    const look = (): void => void downloadChapters(account, board).catch(() => undefined);
    look();
    return network.onConnected(look);
  }, [account, board, network]);
}
