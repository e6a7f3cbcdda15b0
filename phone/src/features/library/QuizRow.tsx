import type { Quiz } from '@clicker/core/rows/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { IconButton } from '../../ui/IconButton';
import { EllipsisVertical, FileText, ListChecks } from '../../ui/icons';
import { Fill, Row } from '../../ui/layout';
import { IconRow } from '../../ui/ListRow';
import { readLastAskedAt } from '../results/sessions';

interface Props {
  quiz: Quiz;
  /** With a class, tapping the quiz starts it there. Without, it opens the editor. */
  classId: string | undefined;
}

export function QuizRow({ quiz, classId }: Props): ReactNode {
  const { id: quizId, title, exam, questionIds, createdAt } = quiz;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const askedAt = useRead(readLastAskedAt, quizId, classId).data;
  const facts = [
    t('quiz.questionCount', { count: questionIds.length }),
    exam && t('exam.facts', exam),
    askedAt ? t('library.askedOn', { at: askedAt }) : t('common.date', { at: createdAt }),
  ];

  return (
    <Row gap="none">
      <Fill>
        <IconRow
          icon={exam ? FileText : ListChecks}
          title={title}
          detail={facts.filter(Boolean).join(' · ')}
          onPress={() =>
            classId
              ? navigation.navigate('Ready', { classId, quizId })
              : navigation.navigate('EditQuiz', { quizId })
          }
        />
      </Fill>
      {!classId && (
        <IconButton
          icon={EllipsisVertical}
          label={t('library.actions', { title })}
          onPress={() => navigation.navigate('QuizActions', { quizId })}
        />
      )}
    </Row>
  );
}
