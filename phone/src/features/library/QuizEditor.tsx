import type { Question } from '@clicker/core/rows/question';
import { MAX_QUESTIONS } from '@clicker/core/rows/quiz';
import { type ReactNode, useState } from 'react';
import { type FieldErrors, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/Confirm';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { IconButton } from '../../ui/IconButton';
import { Plus, Trash } from '../../ui/icons';
import { Column, Grow, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { QuestionFields } from './QuestionFields';
import { QuestionStrip } from './QuestionStrip';
import { emptyQuestionForm, type QuizForm, quizFormSchema } from './quiz-form';
import { deleteQuiz, saveQuiz } from './quizzes';

interface Props {
  quizId: string;
  /** Empty for a new quiz. */
  saved: Question[];
  initial: QuizForm;
}

/** Shows one question at a time, so that a long quiz is as quick to type in as a short one. */
export function QuizEditor({ quizId, saved, initial }: Props): ReactNode {
  const isNew = saved.length === 0;
  const { t } = useTranslation();
  const { newId } = useDevice();
  const confirm = useConfirm();
  const form = useSchemaForm(quizFormSchema, initial);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'questions' });
  const [shown, setShown] = useState(0);
  const { close } = useDiscardGuard(form.formState.isDirty);

  function showFirstFault(errors: FieldErrors<QuizForm>): void {
    const faulty = fields.findIndex((_field, index) => errors.questions?.[index]);
    if (faulty !== -1) setShown(faulty);
  }

  const save = useWrite(saveQuiz, close);
  const deletion = useWrite(deleteQuiz, close);
  const submit = form.handleSubmit(
    (content) => save.mutate({ ...content, id: quizId }),
    showFirstFault,
  );

  function addQuestion(): void {
    append(emptyQuestionForm(newId()), { focusName: `questions.${fields.length}.stem` });
    setShown(fields.length);
  }

  function confirmQuestionRemoval(): void {
    confirm({
      title: t('quiz.removeQuestionTitle', { number: shown + 1 }),
      message: t('quiz.removeQuestionMessage'),
      confirmLabel: t('common.remove'),
      onConfirm: () => {
        remove(shown);
        setShown(Math.max(0, shown - 1));
      },
    });
  }

  function confirmDeletion(): void {
    confirm({
      title: t('quiz.deleteTitle'),
      message: t('quiz.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deletion.mutate(quizId),
    });
  }

  return (
    <Screen
      top={
        <BackBar title={isNew ? t('quiz.new') : t('quiz.edit')}>
          {!isNew && <IconButton icon={Trash} label={t('quiz.delete')} onPress={confirmDeletion} />}
        </BackBar>
      }
      footer={
        <Row wraps>
          <Grow>
            <Button
              kind="tonal"
              icon={Plus}
              label={t('quiz.addQuestion')}
              disabled={fields.length >= MAX_QUESTIONS}
              onPress={addQuestion}
            />
          </Grow>
          <Grow>
            <Button label={t('quiz.save')} busy={save.isPending} onPress={() => void submit()} />
          </Grow>
        </Row>
      }
    >
      <Column padded gap="medium">
        <TextField control={form.control} name="title" label={t('quiz.title')} />
        {fields.length > 1 && (
          <QuestionStrip
            faults={fields.map(
              (_field, index) => form.formState.errors.questions?.[index] !== undefined,
            )}
            shown={shown}
            onShow={setShown}
          />
        )}
        <QuestionFields
          key={fields[shown]?.id}
          control={form.control}
          index={shown}
          figure={saved.find(({ id }) => id === fields[shown]?.questionId)?.figure ?? null}
        />
        {fields.length > 1 && (
          <Button
            kind="plain"
            icon={Trash}
            label={t('quiz.removeQuestion')}
            onPress={confirmQuestionRemoval}
          />
        )}
      </Column>
    </Screen>
  );
}
