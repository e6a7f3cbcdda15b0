import { canBeDueAt } from '@clicker/core/homework/status';
import type { Class } from '@clicker/core/rows/class';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { type Routes, type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/form/Field';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { CloudOff } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { BackBar } from '../../ui/TopBar';
import { useKept } from '../accounts/useKept';
import { readClass } from '../classes/classes';
import { readSyllabuses, type Syllabus } from '../curriculum/syllabus';
import { useSyncStatus } from '../sync/useSync';
import { ChapterFields, type Chosen, useChapterOrder } from './ChapterFields';
import { DueField, dueInDays } from './DueField';
import { KindField } from './KindField';
import { planFrom, type Terms } from './plan';
import { Preview } from './Preview';
import { QuizField } from './QuizField';

export default function AssignScreen({ route }: ScreenProps<'Assign'>): ReactNode {
  const taught = useRead(readClass, route.params.classId);
  return taught.data ? (
    <WithSyllabuses taught={taught.data} given={route.params} />
  ) : (
    <LoadingScreen query={taught} />
  );
}

interface Props {
  given: Routes['Assign'];
  taught: Class;
}

function WithSyllabuses({ taught, given }: Props): ReactNode {
  const syllabuses = useRead(readSyllabuses, { board: taught.board, grade: taught.grade });
  if (!syllabuses.data) return <LoadingScreen query={syllabuses} />;
  return <AssignForm taught={taught} given={given} syllabuses={syllabuses.data} />;
}

/** They are offered again for the teacher's next class on the same course. */
interface Choices {
  source: 'chapter' | 'quiz';
  chosen: Chosen;
  quizId: string | undefined;
  terms: Terms;
}

function AssignForm({ taught, given, syllabuses }: Props & { syllabuses: Syllabus[] }): ReactNode {
  const { t } = useTranslation();
  const { now } = useDevice();
  const navigation = useAppNavigation();
  const isOffline = useSyncStatus().phase === 'offline';
  const [last, keep] = useKept<Choices>(`assign ${taught.board} ${taught.grade} ${taught.subject}`);
  const isFollowUp = given.quizId !== undefined || given.focus !== undefined;
  const earlier = isFollowUp || last?.terms.classId === taught.id ? undefined : last;

  const [source, setSource] = useState(earlier?.source ?? (given.quizId ? 'quiz' : 'chapter'));
  const chapterForm = useChapterOrder(taught, syllabuses, {
    focus: given.focus,
    offersOwn: true,
    earlier: earlier?.chosen,
  });
  const [quizId, setQuizId] = useState(earlier?.quizId ?? given.quizId);
  const [terms, setTerms] = useState<Terms>(() => ({
    durationMin: null,
    dueAt: dueInDays(isOffline ? 7 : 1, now()),
    ...earlier?.terms,
    classId: taught.id,
  }));
  const [problem, setProblem] = useState<string>();
  const planning = useWrite(planFrom);

  const hasChosen = chapterForm.chosen.chapterKey !== earlier?.chosen.chapterKey;
  const { allowLeaving } = useDiscardGuard(hasChosen && !planning.isSuccess, {
    stepBack: planning.isSuccess ? planning.reset : undefined,
  });

  function open(assignmentId: string): void {
    if (!isFollowUp) keep({ source, chosen: chapterForm.chosen, quizId, terms });
    allowLeaving();
    navigation.replace('Assignment', { assignmentId });
  }

  function preview(): void {
    const { order } = chapterForm;
    setProblem(undefined);
    if (!canBeDueAt(terms.dueAt, now())) setProblem(t('assign.dueInPast'));
    else if (source === 'quiz' && quizId) planning.mutate({ quizId });
    else if (source === 'chapter' && order) planning.mutate({ classId: taught.id, order });
    else setProblem(t(`assign.choose.${source}`));
  }

  if (planning.data) return <Preview plan={planning.data} terms={terms} onAssigned={open} />;
  return (
    <Screen
      top={
        <>
          <BackBar title={t('assign.title')} detail={taught.name} />
          <Tabs
            options={[
              { value: 'chapter', label: t('assign.fromChapter') },
              { value: 'quiz', label: t('assign.fromQuiz') },
            ]}
            value={source}
            onChange={setSource}
          />
        </>
      }
      footer={
        <>
          <FieldError message={problem} />
          <Button label={t('assign.preview')} busy={planning.isPending} onPress={preview} />
        </>
      }
    >
      {source === 'chapter' ? (
        <ChapterFields form={chapterForm} />
      ) : (
        <QuizField
          quizId={quizId}
          onChange={({ id, exam }) => {
            setQuizId(id);
            setTerms({ ...terms, durationMin: exam?.durationMin ?? terms.durationMin });
          }}
        />
      )}
      <Column padded>
        <KindField
          durationMin={terms.durationMin}
          onChange={(durationMin) => setTerms({ ...terms, durationMin })}
        />
        <DueField value={terms.dueAt} onChange={(dueAt) => setTerms({ ...terms, dueAt })} />
      </Column>
      {isOffline && <Banner icon={CloudOff} message={t('assign.offline')} />}
    </Screen>
  );
}
