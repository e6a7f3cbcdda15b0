import { schoolEndpoints } from '@clicker/core/api/school';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../store/hooks';
import { useConfirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { UserX } from '../../ui/icons';
import { Column, Fill, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { Loading } from '../../ui/Loading';
import { useAccount } from '../accounts/useAccounts';
import { RequestError } from '../requests/RequestError';
import { useRequest } from '../requests/useRequest';
import { usePullToSync } from '../sync/useSync';
import { readRelatives, type Relative } from './family';

interface Props {
  renderRelative: (relative: Relative) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** The people linked to this account. Either side can end a link. */
export function RelativeList({ renderRelative, header, empty }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { id, role } = useAccount();
  const relatives = useRead(readRelatives, id);
  const unlink = useRequest(schoolEndpoints.unlink);
  const pullToSync = usePullToSync();
  if (!relatives.data) return <Loading query={relatives} />;

  function confirmUnlinking({ linkId, name }: Relative): void {
    confirm({
      title: t('family.unlinkTitle', { name }),
      message: role === 'parent' ? t('family.unlinkChild') : t('family.unlinkParent'),
      confirmLabel: t('family.endLink'),
      onConfirm: () => unlink.mutate({ linkId }),
    });
  }

  return (
    <List
      header={header}
      items={relatives.data}
      keyOf={({ linkId }) => linkId}
      renderItem={(relative) => (
        <Row gap="none">
          <Fill>{renderRelative(relative)}</Fill>
          <IconButton
            icon={UserX}
            label={t('family.unlink', { name: relative.name })}
            onPress={() => confirmUnlinking(relative)}
          />
        </Row>
      )}
      footer={
        <Column padded>
          <RequestError error={unlink.error} />
        </Column>
      }
      empty={empty}
      pullToRefresh={pullToSync}
    />
  );
}
