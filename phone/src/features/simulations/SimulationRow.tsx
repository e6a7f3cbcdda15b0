import { gradesOf, type SimulationId } from '@clicker/core/simulations/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Atom, Lightbulb, Sailboat, Search, Timer, Volleyball } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';

const ICONS = {
  floating: Sailboat,
  matter: Atom,
  pendulum: Timer,
  circuits: Lightbulb,
  lens: Search,
  projectile: Volleyball,
};

export function SimulationRow({ id }: { id: SimulationId }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const grades = gradesOf(id);
  return (
    <IconRow
      icon={ICONS[id]}
      title={t(`labs.${id}.title`)}
      detail={`${t(`labs.${id}.topic`)} · ${t('labs.grades', { count: grades.length, grades: grades.join(', ') })}`}
      onPress={() => navigation.navigate('Simulation', { id })}
    />
  );
}
