import type { Assignment } from '@clicker/core/rows/assignment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Pencil } from '../../ui/icons';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { readMarkedWork, readSetQuestions } from '../homework/whole-work';
import { AnswerList } from '../results/PupilAnswers';
import { pupilName } from '../roster/pupil-name';
import { isFromPaper, type PupilsWork, readAssignmentProgress, sheetIdOf } from './assignments';
import { PaperEntryForm } from './PaperEntryForm';

/** One pupil's answers, to read once they are handed in, and until then to enter from paper. */
export function PupilsWorkScreen({ route }: ScreenProps<'PupilsWork'>): ReactNode {
  const { assignmentId, enrollmentId } = route.params;
  const { t } = useTranslation();
  const progress = useRead(readAssignmentProgress, assignmentId);
  if (!progress.data) return <LoadingScreen query={progress} />;

  const { assignment, pupils } = progress.data;
  const work = pupils.find(({ pupil }) => pupil.id === enrollmentId);
  if (!work) {
    return (
      <Screen top={<BackBar title={assignment.title} />}>
        <EmptyState title={t('homework.gone')} />
      </Screen>
    );
  }

  const next = pupils
    .slice(pupils.indexOf(work) + 1)
    .find(({ sheet, startedAt }) => !sheet && startedAt === null);
  return <Answers key={enrollmentId} assignment={assignment} work={work} nextId={next?.pupil.id} />;
}

interface Props {
  assignment: Assignment;
  work: PupilsWork;
  nextId: string | undefined;
}

function Answers({ assignment, work, nextId }: Props): ReactNode {
  const { t } = useTranslation();
  const questions = useRead(readSetQuestions, assignment.id, sheetIdOf(assignment.id, work));
  const marked = useRead(readMarkedWork, assignment.id, sheetIdOf(assignment.id, work)).data;
  const [mending, setMending] = useState(false);
  // Decided once, so that a sheet which is saved or arrives does not close the form mid-way.
  const [wasHandedIn] = useState(work.sheet !== null);
  if (!questions.data) return <LoadingScreen query={questions} />;

  if (!wasHandedIn || mending) {
    return (
      <PaperEntryForm
        assignment={assignment}
        work={mending ? work : { ...work, sheet: null }}
        questions={questions.data}
        nextId={mending ? undefined : nextId}
      />
    );
  }

  return (
    <Screen
      top={<BackBar title={pupilName(work.pupil, t)} detail={assignment.title} />}
      scrolls={false}
      footer={
        work.sheet &&
        isFromPaper(work.sheet) && (
          <Button
            kind="tonal"
            icon={Pencil}
            label={t('paperEntry.mend')}
            onPress={() => setMending(true)}
          />
        )
      }
    >
      {marked && <AnswerList {...marked} />}
    </Screen>
  );
}
