import { useProfile } from '../settings/useProfile';
import { useIsSharedPhone } from './useAccounts';

/** For a step that cannot be undone, which a sibling must not take in the wrong account. */
export function useNameIfShared(): string | undefined {
  const name = useProfile().data?.user.name;
  return useIsSharedPhone() ? name : undefined;
}
