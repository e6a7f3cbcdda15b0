import type { BankQuestion } from '@clicker/core/bank/bank-question';
import type { OutlineItem } from '@clicker/core/curriculum/outline';
import type { OwnQuestion } from '@clicker/core/rows/question';
import { NO_DETAILS } from '@clicker/core/rows/question-details';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { type BankUse, useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import type { Store } from '../../store/store';
import { Button } from '../../ui/Button';
import { questionFormOf } from '../editor/question-form';
import { saveQuiz } from '../library/quizzes';

interface Props {
  use: BankUse;
  chapterName: string;
  topics: OutlineItem[];
  language: string;
  drawn: BankQuestion[];
}

/** Makes a quiz of the drawn questions, or adds them to the one being edited. */
export function UseQuestionsButton({
  use,
  chapterName,
  topics,
  language,
  drawn,
}: Props): ReactNode {
  const { classId, editing } = use;
  const { t } = useTranslation();
  const { newId } = useDevice();
  const navigation = useAppNavigation();

  /** The teacher gets copies, to edit as their own. */
  function copiesOf(questions: BankQuestion[]): OwnQuestion[] {
    return questions.map((question) => {
      const topicName = topics.find(({ key }) => key === question.topicId)?.name ?? null;
      return { ...NO_DETAILS, ...question, id: newId(), chapterName, topicName };
    });
  }

  async function makeQuiz(store: Store, questions: BankQuestion[]): Promise<string> {
    const id = newId();
    await saveQuiz(store, {
      id,
      title: chapterName,
      language,
      exam: null,
      questions: copiesOf(questions),
    });
    return id;
  }

  function open(quizId: string): void {
    if (classId) navigation.navigate('Ready', { classId, quizId });
    else navigation.popToTop();
  }

  const make = useWrite(makeQuiz, open);
  // Going back and tapping again must leave no second quiz of the same questions.
  const madeId = make.variables === drawn ? make.data : undefined;

  if (!editing) {
    return (
      <Button
        label={t('bank.makeQuiz')}
        disabled={drawn.length === 0}
        busy={make.isPending}
        onPress={() => (madeId ? open(madeId) : make.mutate(drawn))}
      />
    );
  }

  const { quizId, room } = editing;
  function add(): void {
    const fromBank = copiesOf(drawn).map((question) => questionFormOf(question.id, question));
    navigation.popTo('EditQuiz', { quizId, fromBank }, { merge: true });
  }
  return (
    <Button
      label={drawn.length > room ? t('bank.roomFor', { room }) : t('bank.addToQuiz')}
      disabled={drawn.length === 0 || drawn.length > room}
      onPress={add}
    />
  );
}
