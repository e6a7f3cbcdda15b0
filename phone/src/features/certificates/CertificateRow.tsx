import type { Certificate } from '@clicker/core/rows/certificate';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAccountStore } from '../../store/hooks';
import { Award } from '../../ui/icons';
import { fileNameOf } from '../printing/file-name';
import { RequestRow } from '../requests/RequestRow';
import { readProfile } from '../settings/user';
import { certificatePage } from './certificate-page';

export function CertificateRow({ certificate }: { certificate: Certificate }): ReactNode {
  const { studentId, subjectName, grade, issuedAt } = certificate;
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const store = useAccountStore();
  const title = t('bank.course', { subject: subjectName, grade });

  const share = useMutation({
    async mutationFn() {
      const { user } = await store.read((db) => readProfile(db, studentId));
      const fileName = `${fileNameOf(`${user.name} ${title}`)}.pdf`;
      await sharing.sharePdf(fileName, certificatePage(certificate, user.name, t));
    },
  });

  return (
    <RequestRow
      icon={Award}
      title={title}
      detail={t('certificate.rowDetail', { at: issuedAt })}
      request={share}
      onPress={share.mutate}
    />
  );
}
