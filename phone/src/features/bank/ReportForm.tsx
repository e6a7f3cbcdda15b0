import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/hooks';
import { AlertText } from '../../ui/AlertText';
import { Button } from '../../ui/Button';
import { Flag } from '../../ui/icons';
import { ComplaintForm, type TypedComplaint } from './ComplaintForm';
import { reportQuestion } from './reports';

export function ReportForm({
  bankId,
  typed,
}: {
  bankId: string;
  typed: TypedComplaint;
}): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(typed.isChanged);
  const report = useWrite(reportQuestion, typed.reset);

  if (report.isSuccess) {
    return (
      <AlertText color="quietText" centered>
        {t('report.thanks')}
      </AlertText>
    );
  }
  if (open) {
    return (
      <ComplaintForm
        typed={typed}
        busy={report.isPending}
        onSubmit={(complaint) => report.mutate({ ...complaint, bankId })}
      />
    );
  }
  return <Button kind="plain" icon={Flag} label={t('report.open')} onPress={() => setOpen(true)} />;
}
