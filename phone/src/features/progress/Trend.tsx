import { lazy, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { ListHeading, ListNote } from '../../ui/ListRow';
import { Spinner } from '../../ui/Loading';
import type { TrendPoint } from '../../ui/TrendChart';

const TrendChart = lazy(() => import('../../ui/TrendChart'));

export function Trend({ points }: { points: TrendPoint[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListHeading title={t('chart.title')} />
      {points.length < 2 ? (
        <ListNote>{t('chart.tooFew')}</ListNote>
      ) : (
        <Suspense fallback={<Spinner />}>
          <TrendChart points={points} />
        </Suspense>
      )}
    </>
  );
}
