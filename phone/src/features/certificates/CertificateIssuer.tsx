import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useRead, useWrite } from '../../store/hooks';
import { useRetried } from '../../store/useRetried';
import { useAccount } from '../accounts/useAccounts';
import { issueEarned, readEarned } from './certificates';

/** Issues a certificate as soon as it is earned, by an answer here or by one that sync brings. */
export default function CertificateIssuer(): null {
  const { t } = useTranslation();
  const { toasts } = useDevice();
  const earnedCount = useRead(readEarned, useAccount().id).data?.length ?? 0;
  const { mutate: issue } = useWrite(issueEarned, () => toasts.done(t('certificate.earned')));

  useRetried(issue, earnedCount > 0);
  return null;
}
