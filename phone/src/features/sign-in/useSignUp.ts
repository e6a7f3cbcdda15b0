import type { Person, SignUp } from '@clicker/core/accounts/credentials';
import { authEndpoints } from '@clicker/core/api/auth';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useEnter } from '../requests/useRequest';

/** Forgets a refusal once the email that it may have been about is mended. */
export function useSignUp({ email }: Person): UseMutationResult<void, Error, SignUp> {
  const signUp = useEnter(authEndpoints.signUp);
  const { reset } = signUp;
  useEffect(() => reset(), [email, reset]);
  return signUp;
}
