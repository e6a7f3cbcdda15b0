import { shortened } from '@clicker/core/rows/fields';
import { MAX_QUESTIONS } from '@clicker/core/rows/quiz';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useWrite } from '../../store/hooks';
import { useStoredAsTyped } from '../../store/useStoredAsTyped';
import { Button } from '../../ui/Button';
import { checked, type Errors, errorsUnder } from '../../ui/form/errors';
import { FieldError } from '../../ui/form/Field';
import { InputField } from '../../ui/form/InputField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Plus } from '../../ui/icons';
import { Column, Grow, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { BackBar } from '../../ui/TopBar';
import { UnlessTyping } from '../../ui/UnlessTyping';
import { PictureField } from '../pictures/PictureField';
import { usePicturePicker } from '../pictures/usePicturePicker';
import { keepDraft, saveDraft } from './drafts';
import { isBlank, type QuestionForm, questionFormOf } from './question-form';
import { QuestionActions } from './QuestionActions';
import { QuestionFields } from './QuestionFields';
import { QuestionStrip } from './QuestionStrip';
import { finishedQuizSchema, type QuizForm } from './quiz-form';
import { QuizSettings } from './QuizSettings';

interface Props {
  initial: QuizForm;
  /** Each new list of these is added to the quiz. */
  fromBank: QuestionForm[] | undefined;
}

/** Shows one question at a time, so that a long quiz is as quick to type in as a short one. */
export function QuizEditor({ initial, fromBank }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId, toasts } = useDevice();
  const [form, setForm] = useState(initial);
  const [view, setView] = useState(initial.exam?.marks === '' ? 'settings' : 'questions');
  const [shown, setShown] = useState(0);
  const [triedSaving, setTriedSaving] = useState(false);
  const [added, setAdded] = useState(fromBank);
  const draft = useStoredAsTyped(form, keepDraft);
  const { close } = useDiscardGuard(draft.failed);
  const picker = usePicturePicker(setPicture);
  const save = useWrite(saveDraft, ({ asCopy }) => {
    if (asCopy) toasts.done(t('drafts.savedAsCopy'));
    close();
  });

  const { questions } = form;
  const question = questions[shown];
  const errors = triedSaving ? checked(finishedQuizSchema, form, t).errors : {};

  function setQuestions(changed: QuestionForm[], show: number): void {
    setForm({ ...form, questions: changed });
    setShown(show);
    setView('questions');
  }

  function setPicture(questionId: string, pictureId: string | null): void {
    setForm((latest) => ({
      ...latest,
      questions: latest.questions.map((each) =>
        each.id === questionId ? { ...each, pictureId } : each,
      ),
    }));
  }

  if (fromBank && fromBank !== added) {
    setAdded(fromBank);
    const written = questions.filter((each) => !isBlank(each));
    setQuestions([...written, ...fromBank], written.length);
  }

  function submit(): void {
    const result = checked(finishedQuizSchema, form, t);
    const copyTitle = t('library.copyOf', { title: shortened(form.title.trim()) });
    setTriedSaving(true);
    draft.flush();
    if (result.data) save.mutate({ quiz: result.data, copyTitle });
    else showFirstFault(result.errors);
  }

  function showFirstFault(found: Errors): void {
    const faulty = questions.findIndex((_each, index) => found[`questions.${index}`]);
    setView(found.exam ? 'settings' : 'questions');
    if (faulty !== -1) setShown(faulty);
  }

  function footerError(): string | undefined {
    if (draft.failed) return t('quiz.draftFailed');
    return Object.keys(errors).length > 0 ? t('form.fixAbove') : undefined;
  }

  return (
    <Screen
      scrollKey={`${view} ${shown}`}
      top={
        <>
          <BackBar title={form.exam ? t('exam.title') : t('quiz.one')}>
            <QuestionActions
              quizId={form.id}
              questions={questions}
              shown={shown}
              onChange={setQuestions}
            />
          </BackBar>
          <UnlessTyping>
            <Tabs
              options={[
                { value: 'questions', label: t('bank.questions') },
                { value: 'settings', label: t('settings.title') },
              ]}
              value={view}
              onChange={setView}
            />
          </UnlessTyping>
        </>
      }
      footer={
        <>
          <FieldError message={footerError()} />
          <Row wraps>
            <UnlessTyping>
              <Grow>
                <Button
                  kind="tonal"
                  icon={Plus}
                  label={t('quiz.addQuestion')}
                  disabled={questions.length >= MAX_QUESTIONS}
                  onPress={() =>
                    setQuestions(
                      [...questions, questionFormOf(newId(), filingOf(question))],
                      questions.length,
                    )
                  }
                />
              </Grow>
            </UnlessTyping>
            <Grow>
              <Button
                label={t('common.save')}
                busy={save.isPending}
                disabled={picker.pending !== undefined}
                onPress={submit}
              />
            </Grow>
          </Row>
        </>
      }
    >
      <Column padded gap="medium">
        <InputField
          label={t('quiz.title')}
          value={form.title}
          error={errors.title}
          onChange={(title) => setForm({ ...form, title })}
        />
        {view === 'questions' && questions.length > 1 && (
          <QuestionStrip
            faults={questions.map((_each, index) => `questions.${index}` in errors)}
            shown={shown}
            onShow={setShown}
          />
        )}
        {view === 'questions' && question && (
          <QuestionFields
            key={question.id}
            number={shown + 1}
            form={question}
            errors={errorsUnder(`questions.${shown}`, errors)}
            onChange={(changed) =>
              setQuestions(
                questions.map((each) => (each === question ? changed : each)),
                shown,
              )
            }
          >
            <PictureField
              holder={question}
              picker={picker}
              onChange={(pictureId) => setPicture(question.id, pictureId)}
            />
          </QuestionFields>
        )}
      </Column>
      {view === 'settings' && <QuizSettings form={form} errors={errors} onChange={setForm} />}
    </Screen>
  );
}

/** A new question is most likely on the same topic as the one before. */
function filingOf(
  question: QuestionForm | undefined,
): Partial<Pick<QuestionForm, 'chapterName' | 'topicId' | 'topicName'>> {
  if (!question) return {};
  const { chapterName, topicId, topicName } = question;
  return { chapterName, topicId, topicName };
}
