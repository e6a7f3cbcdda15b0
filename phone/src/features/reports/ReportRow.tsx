import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/useDevice';
import { useAccountStore } from '../../store/hooks';
import type { Database } from '../../store/store';
import type { IconShape } from '../../ui/icons';
import { RequestRow } from '../requests/RequestRow';
import { type Report, shareReport } from './report';

interface Props {
  icon: IconShape;
  title: string;
  detail: string;
  make: (db: Database) => Promise<Report>;
}

/** Makes a report when it is tapped, and puts it on the share sheet. */
export function ReportRow({ make, ...row }: Props): ReactNode {
  const { sharing } = useDevice();
  const store = useAccountStore();
  const share = useMutation({
    mutationFn: async () => shareReport(sharing, await store.read(make)),
  });
  return <RequestRow {...row} request={share} onPress={share.mutate} />;
}
