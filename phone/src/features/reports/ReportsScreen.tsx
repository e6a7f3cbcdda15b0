import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import type { ScreenProps } from '../../navigation/routes';
import { ChartColumn, FileText, Table } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { periodText } from '../insights/period';
import { classCsv, classReport, pupilReports } from './class-reports';
import { ReportRow } from './ReportRow';

const REPORTS = [
  { name: 'csv', icon: Table, make: classCsv },
  { name: 'class', icon: ChartColumn, make: classReport },
  { name: 'pupils', icon: FileText, make: pupilReports },
] as const;

export function ReportsScreen({ route: { params } }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const { now } = useDevice();
  return (
    <Screen top={<BackBar title={t('reports.title')} detail={periodText(params.period, t)} />}>
      {REPORTS.map(({ name, icon, make }) => (
        <ReportRow
          key={name}
          icon={icon}
          title={t(`reports.${name}`)}
          detail={t(`reports.${name}Detail`)}
          make={(db) => make(db, { ...params, now: now() }, t)}
        />
      ))}
    </Screen>
  );
}
