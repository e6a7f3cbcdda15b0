import type { ReactNode } from 'react';
import { useRead } from '../../store/hooks';
import { Column } from '../../ui/layout';
import { BoardPicker } from '../classes/BoardField';
import { readClasses } from '../classes/classes';
import { GradePicker } from '../classes/GradeField';
import { readOwnBoards } from '../curriculum/entries';
import { useProfile } from '../settings/useProfile';

export interface BoardAndGrade {
  board: string;
  grade: number;
}

/** Those of the given class, or else of the first one. Null while they are being read. */
export function useUsualBoardAndGrade(classId?: string): BoardAndGrade | null {
  const classes = useRead(readClasses).data;
  const profile = useProfile().data;
  const taught = classes?.find(({ id, archivedAt }) =>
    classId ? id === classId : archivedAt === null,
  );
  if (taught) return { board: taught.board, grade: taught.grade };
  return classes && profile ? { board: profile.school?.board ?? '', grade: 1 } : null;
}

interface Props {
  value: BoardAndGrade;
  onChange: (value: BoardAndGrade) => void;
}

export function BoardAndGradeFields({ value, onChange }: Props): ReactNode {
  const ownBoards = useRead(readOwnBoards).data;
  return (
    <Column padded gap="medium">
      <BoardPicker
        value={value.board}
        others={ownBoards}
        onChange={(board) => onChange({ ...value, board })}
      />
      <GradePicker value={value.grade} onChange={(grade) => onChange({ ...value, grade })} />
    </Column>
  );
}
