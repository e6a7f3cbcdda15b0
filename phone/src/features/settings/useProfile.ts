import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountStore, useRead } from '../../store/hooks';
import { type Profile, readProfile } from './user';

export function useProfile(): UseQueryResult<Profile> {
  return useRead(readProfile, useAccountStore().userId);
}
