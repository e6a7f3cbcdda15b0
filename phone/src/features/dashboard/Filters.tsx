import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../ui/Chips';
import { ListFilter } from '../../ui/form/ListField';
import { Row } from '../../ui/layout';
import { PeriodButton } from '../insights/PeriodButton';
import { teacherText } from './class-words';
import type { Filter, SchoolClass } from './dashboard';

interface Props {
  classes: SchoolClass[];
  filter: Filter;
  onChange: (change: Partial<Filter>) => void;
}

export function Filters({ classes, filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  function optionsOf<Field extends keyof SchoolClass>(
    field: Field,
    allLabel: string,
    labelOf: (each: SchoolClass) => string,
  ): Option<SchoolClass[Field] | null>[] {
    const labels = new Map(classes.map((each) => [each[field], labelOf(each)]));
    return [
      { value: null, label: allLabel },
      ...Array.from(labels, ([value, label]) => ({ value, label })),
    ];
  }

  return (
    <Row wraps>
      <ListFilter
        label={t('classes.grade')}
        options={optionsOf('grade', t('dashboard.allGrades'), ({ grade }) =>
          t('dashboard.grade', { grade }),
        )}
        value={filter.grade}
        onChange={(grade) => onChange({ grade })}
      />
      <ListFilter
        label={t('classes.subject')}
        options={optionsOf('subjectKey', t('dashboard.allSubjects'), ({ subject }) => subject)}
        value={filter.subjectKey}
        onChange={(subjectKey) => onChange({ subjectKey })}
      />
      <ListFilter
        label={t('roles.teacher')}
        options={optionsOf('teacherId', t('dashboard.allTeachers'), (each) => teacherText(each, t))}
        value={filter.teacherId}
        onChange={(teacherId) => onChange({ teacherId })}
      />
      <PeriodButton value={filter.period} onChange={(period) => onChange({ period })} />
    </Row>
  );
}
