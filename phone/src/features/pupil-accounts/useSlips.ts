import { schoolEndpoints } from '@clicker/core/api/school';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAccount } from '../accounts/useAccounts';
import { readClass } from '../classes/classes';
import { useRequest } from '../requests/useRequest';
import { readPupils } from '../roster/roster';
import { slipsPage } from './slips-page';

/** Gets new slips for one pupil, or for all without an account, and shares them as a PDF. */
export function useSlips(
  classId: string,
  enrollmentId?: string,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { store } = useAccount();
  const issue = useRequest(schoolEndpoints.issueSlips);

  return useMutation({
    async mutationFn() {
      const { slips } = await issue.mutateAsync({ classId, enrollmentId });
      const { name } = await store.read((db) => readClass(db, classId));
      const roster = await store.read((db) => readPupils(db, classId));
      await sharing.sharePdf('slips.pdf', slipsPage(name, roster, slips, t));
    },
  });
}
