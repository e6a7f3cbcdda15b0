import type { User } from '@clicker/core/rows/user';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { GraduationCap } from '../../ui/icons';
import { IconRow } from '../../ui/ListRow';
import { type BoardAndGrade, BoardAndGradeFields } from '../bank/BoardAndGrade';
import { OutlineList } from '../bank/OutlineList';
import { useLatestChapters } from '../bank/useLatestChapters';

interface Props {
  student: User;
  /** Whether a parent is choosing what to practise with the student. */
  together?: boolean;
  /** Rows above the subjects. */
  renderHeader?: (chosen: BoardAndGrade) => ReactNode;
}

/** The subjects of the student's own board and grade, or of any other. */
export function SubjectList({ student, together, renderHeader }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [other, setOther] = useState<BoardAndGrade | null>(null);
  const chosen = other ?? { board: student.board ?? '', grade: student.grade ?? 1 };
  const childName = together ? student.name : undefined;
  useLatestChapters(chosen.board);

  return (
    <OutlineList
      parent={[chosen.board, String(chosen.grade)]}
      emptyDetail={t('practice.tryAnother')}
      onPick={({ key: subject, name }) =>
        navigation.navigate('PracticeSubject', { course: { ...chosen, subject }, name, childName })
      }
    >
      {renderHeader?.(chosen)}
      {other ? (
        <BoardAndGradeFields value={other} onChange={setOther} />
      ) : (
        <IconRow
          icon={GraduationCap}
          title={t('bank.boardAndGrade', { ...chosen })}
          detail={t('practice.changeGrade')}
          onPress={() => setOther(chosen)}
        />
      )}
    </OutlineList>
  );
}
