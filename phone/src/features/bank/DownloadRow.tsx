import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Download } from '../../ui/icons';
import { useAccount } from '../accounts/useAccounts';
import { RequestRow } from '../requests/RequestRow';
import { downloadQuestions } from './downloads';

interface Props {
  topicIds: string[];
  downloadedCount: number;
}

export function DownloadRow({ topicIds, downloadedCount }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const download = useMutation({
    // One at a time: each ends by removing what it did not bring.
    scope: { id: 'question downloads' },
    mutationFn: () => downloadQuestions(account, topicIds),
  });

  return (
    <RequestRow
      icon={Download}
      title={t('bank.download')}
      detail={
        download.data === 0
          ? t('bank.nothingToDownload')
          : t('bank.downloaded', { count: downloadedCount })
      }
      request={download}
      onPress={download.mutate}
    />
  );
}
