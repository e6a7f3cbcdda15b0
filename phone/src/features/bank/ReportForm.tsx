import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { ComplaintForm } from './ComplaintForm';
import { reportQuestion } from './reports';

export function ReportForm({ bankId }: { bankId: string }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const report = useWrite(reportQuestion);

  if (report.isSuccess) {
    return (
      <Text role="alert" color="quietText" centered>
        {t('report.thanks')}
      </Text>
    );
  }
  if (open) {
    return (
      <ComplaintForm
        busy={report.isPending}
        onSubmit={(complaint) => report.mutate({ ...complaint, bankId })}
      />
    );
  }
  return <Button kind="plain" icon={Flag} label={t('report.open')} onPress={() => setOpen(true)} />;
}
