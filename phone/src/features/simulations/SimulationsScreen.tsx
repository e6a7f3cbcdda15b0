import { GRADES } from '@clicker/core/rows/fields';
import { gradesOf, SIMULATION_IDS } from '@clicker/core/simulations/catalogue';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListFilter } from '../../ui/form/ListField';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { SimulationRow } from './SimulationRow';

const COVERED_GRADES = GRADES.filter((grade) => SIMULATION_IDS.flatMap(gradesOf).includes(grade));

export function SimulationsScreen(): ReactNode {
  const { t } = useTranslation();
  const [grade, setGrade] = useState<number | null>(null);
  return (
    <Screen top={<BackBar title={t('labs.title')} />}>
      <Column padded>
        <Row>
          <ListFilter
            label={t('classes.grade')}
            options={[
              { value: null, label: t('labs.allGrades') },
              ...COVERED_GRADES.map((value) => ({
                value,
                label: t('labs.grades', { count: 1, grades: value }),
              })),
            ]}
            value={grade}
            onChange={setGrade}
          />
        </Row>
      </Column>
      {SIMULATION_IDS.filter((id) => grade === null || gradesOf(id).includes(grade)).map((id) => (
        <SimulationRow key={id} id={id} />
      ))}
    </Screen>
  );
}
