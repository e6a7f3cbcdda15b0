import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { ListHeading } from '../../ui/ListRow';
import { MeterRow } from '../../ui/MeterRow';
import { Stats } from '../../ui/Stats';
import { percentText } from '../results/percent-text';
import type { NamedFigures } from './summary-figures';

/** Exactly what the model is given, but with names in place of the placeholders. */
export function SummedFigures({ figures, names }: NamedFigures): ReactNode {
  const { t } = useTranslation();
  const pupils = figures.about === 'class' ? figures.pupils : [];
  return (
    <>
      <ListHeading title={t('summaries.restsOn')} />
      <Column padded>
        <Stats
          stats={[
            { label: t('results.accuracy'), value: percentText(figures.accuracy, t) },
            { label: t('insights.participation'), value: percentText(figures.participation, t) },
            { label: t('attendance.title'), value: percentText(figures.attendance, t) },
          ]}
        />
      </Column>
      {figures.topics.map((topic, index) => (
        <ResultRow key={index} {...topic} />
      ))}
      {pupils.length > 0 && <ListHeading title={t('summaries.lowest')} />}
      {pupils.map((pupil, index) => (
        <ResultRow key={pupil.placeholder} {...pupil} name={names[index] ?? ''} />
      ))}
    </>
  );
}

function ResultRow(props: { name: string; accuracy: number | null; answers: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <MeterRow
      title={props.name}
      figure={percentText(props.accuracy, t)}
      detail={t('summaries.answers', { count: props.answers })}
      value={props.accuracy ?? 0}
      max={100}
    />
  );
}
