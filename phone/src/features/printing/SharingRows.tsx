import { quizCsv } from '@clicker/core/export/quiz-csv';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAccountStore } from '../../store/hooks';
import { KeyRound, Printer, Share2 } from '../../ui/icons';
import type { WholeQuiz } from '../library/quizzes';
import { RequestRow } from '../requests/RequestRow';
import { fileNameOf } from './file-name';
import { readPrintedPictures } from './printed-pictures';

/** The ways in which a quiz leaves the app, each through the share sheet. */
export function SharingRows({ quiz }: { quiz: WholeQuiz }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const store = useAccountStore();
  const name = fileNameOf(quiz.title);

  // The pages draw formulas, and MathJax is loaded only when it is needed.
  const paper = useMutation({
    async mutationFn() {
      const { paperPage } = await import('./pages');
      const pictures = await readPrintedPictures(store, quiz.questions, t);
      await sharing.sharePdf(`${name}.pdf`, paperPage(quiz, pictures, t));
    },
  });
  const key = useMutation({
    async mutationFn() {
      const { keyPage } = await import('./pages');
      await sharing.sharePdf(`${name}-key.pdf`, keyPage(quiz, t));
    },
  });
  const csv = useMutation({
    mutationFn: () =>
      sharing.shareFile(`${name}.csv`, (append) =>
        Promise.resolve(quizCsv(quiz, quiz.questions)).then(append),
      ),
  });

  return (
    <>
      <RequestRow
        icon={Printer}
        title={t('paper.print')}
        detail={t('paper.printDetail')}
        request={paper}
        onPress={paper.mutate}
      />
      <RequestRow
        icon={KeyRound}
        title={t('paper.printKey')}
        detail={t('paper.printKeyDetail')}
        request={key}
        onPress={key.mutate}
      />
      <RequestRow
        icon={Share2}
        title={t('library.export')}
        detail={t('library.exportDetail')}
        request={csv}
        onPress={csv.mutate}
      />
    </>
  );
}
