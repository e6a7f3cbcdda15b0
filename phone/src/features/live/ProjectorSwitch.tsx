import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead, useWrite } from '../../store/hooks';
import { SwitchRow } from '../../ui/ListRow';
import { readProjector, setProjector } from './projector';

/** It stays as it is set, so that a forgotten tap never shows a class the bars. */
export function ProjectorSwitch(): ReactNode {
  const { t } = useTranslation();
  const projector = useRead(readProjector).data;
  const switching = useWrite(setProjector);
  return (
    <SwitchRow
      title={t('live.showOnTv')}
      detail={t('ready.onTvDetail')}
      on={projector?.isOn ?? false}
      onChange={switching.mutate}
    />
  );
}
