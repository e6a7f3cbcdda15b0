import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { ChartColumn, Table } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { periodText } from '../insights/period';
import { ReportRow } from '../reports/ReportRow';
import { schoolCsv, schoolReport } from './school-reports';

export function SchoolReportsScreen({
  route: { params },
}: ScreenProps<'SchoolReports'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen top={<BackBar title={t('reports.title')} detail={periodText(params.period, t)} />}>
      <ReportRow
        icon={Table}
        title={t('reports.csv')}
        detail={t('dashboard.csvDetail')}
        make={(db) => schoolCsv(db, params, t)}
      />
      <ReportRow
        icon={ChartColumn}
        title={t('dashboard.pdf')}
        detail={t('dashboard.pdfDetail')}
        make={(db) => schoolReport(db, params, t)}
      />
    </Screen>
  );
}
