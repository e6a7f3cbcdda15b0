import type { Assignment } from '@clicker/core/rows/assignment';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAccountStore } from '../../store/hooks';
import { Printer } from '../../ui/icons';
import { readSetQuestions } from '../homework/whole-work';
import { fileNameOf } from '../printing/file-name';
import type { Worksheet } from '../printing/pages';
import { readPrintedPictures } from '../printing/printed-pictures';
import { RequestRow } from '../requests/RequestRow';
import { pupilName } from '../roster/pupil-name';
import { type AssignmentProgress, type PupilsWork, sheetIdOf } from './assignments';

/** Personalised work is printed for each pupil by name. Other work is one worksheet, to be copied. */
export function WorksheetRows({ assignment, pupils }: AssignmentProgress): ReactNode {
  const { t } = useTranslation();
  if (!assignment.personalised) {
    return <PrintRow assignment={assignment} pupils={null} title={t('worksheets.one')} />;
  }

  const waiting = pupils.filter(({ sheet }) => !sheet);
  const withoutAccount = waiting.filter(({ pupil }) => pupil.studentId === null);
  return (
    <>
      {withoutAccount.length > 0 && (
        <PrintRow assignment={assignment} pupils={withoutAccount} title={t('worksheets.noPhone')} />
      )}
      {waiting.length > withoutAccount.length && (
        <PrintRow assignment={assignment} pupils={waiting} title={t('worksheets.waiting')} />
      )}
    </>
  );
}

interface Props {
  assignment: Assignment;
  pupils: PupilsWork[] | null;
  title: string;
}

function PrintRow({ assignment, pupils, title }: Props): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const store = useAccountStore();
  const lines = [t('homework.due', { at: assignment.dueAt }), t('paper.instruction')];

  async function worksheetOf(work: PupilsWork): Promise<Worksheet> {
    const sheetId = sheetIdOf(assignment.id, work);
    const questions = await store.read((db) => readSetQuestions(db, assignment.id, sheetId));
    return { lines: [pupilName(work.pupil, t), ...lines], questions };
  }

  const print = useMutation({
    async mutationFn() {
      const { worksheetPages } = await import('../printing/pages');
      const { questions } = assignment;
      const worksheets = pupils
        ? await Promise.all(pupils.map(worksheetOf))
        : [{ lines: [t('paper.nameLine'), ...lines], questions }];
      const pictures = await readPrintedPictures(store, questions, t);
      const html = worksheetPages(assignment, worksheets, pictures);
      await sharing.sharePdf(`${fileNameOf(assignment.title)}.pdf`, html);
    },
  });

  return (
    <RequestRow
      icon={Printer}
      title={title}
      detail={pupils ? t('worksheets.named', { count: pupils.length }) : t('worksheets.oneDetail')}
      request={print}
      onPress={print.mutate}
    />
  );
}
