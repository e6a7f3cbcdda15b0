import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberBadge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { ChevronRight } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import type { ListedClass } from './classes';

interface Props {
  listed: ListedClass;
  onPress: () => void;
}

export function ClassRow({ listed, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { subject, pupilCount, lastSessionAt } = listed;
  const note =
    lastSessionAt === null ? t('results.empty') : t('classes.lastSession', { at: lastSessionAt });
  return (
    <ListRow
      start={<NumberBadge number={listed.grade} />}
      title={listed.name}
      detail={t('classes.rowDetail', { subject, count: pupilCount, note })}
      end={<Icon shape={ChevronRight} />}
      onPress={onPress}
    />
  );
}
