import { MAX_QUESTIONS } from '@clicker/core/rows/quiz';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { checked, type Errors } from '../../ui/form/errors';
import { FieldError } from '../../ui/form/Field';
import { InputField } from '../../ui/form/InputField';
import { useConfirmDiscard } from '../../ui/form/useDiscardGuard';
import { Info } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { LanguageField } from '../editor/LanguageField';
import type { QuestionForm } from '../editor/question-form';
import { finishedQuizSchema, type QuizForm } from '../editor/quiz-form';
import { DraftQuestion } from './DraftQuestion';
import type { Reviewed } from './reviewed';
import { saveImport } from './save-import';
import { SkippedBanner } from './SkippedBanner';

/** Enough to find the first of them by. */
const FAULTS_NAMED = 5;

interface Props {
  reviewed: Reviewed;
  onChange: (reviewed: Reviewed) => void;
  notice?: string;
  /** Doubts about the keys, in the order of the questions. */
  warnings?: (string | undefined)[];
  onStartOver: () => void;
  onSaved: () => void;
}

/** Drafts for the teacher to look over and put right. None is in the library before Save. */
export function Review(props: Props): ReactNode {
  const { reviewed, onChange, notice, warnings = [], onStartOver, onSaved } = props;
  const { form, original, skipped } = reviewed;
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [shuffle, setShuffle] = useState(false);
  const [errors, setErrors] = useState<Errors>({});
  const save = useWrite(saveImport, onSaved);
  const { questions } = form;
  const faulty = questions.flatMap((_question, index) =>
    `questions.${index}` in errors ? index + 1 : [],
  );

  function change(changes: Partial<QuizForm>): void {
    onChange({ ...reviewed, form: { ...form, ...changes } });
    setErrors({});
  }

  function replace(question: QuestionForm, ...others: QuestionForm[]): void {
    change({ questions: questions.flatMap((each) => (each === question ? others : each)) });
  }

  function warningAbout({ id, correctIndex, solution }: QuestionForm): string | undefined {
    const index = original.findIndex((question) => question.id === id);
    const first = original[index];
    if (!first || first.correctIndex === correctIndex) return warnings[index];
    const isForOldKey =
      first.correctIndex !== null && solution !== '' && solution === first.solution;
    return isForOldKey ? t('import.checkSolution') : undefined;
  }

  function submit(): void {
    const result = checked(finishedQuizSchema, form, t);
    setErrors(result.errors);
    if (result.data) save.mutate({ quiz: result.data, shuffle });
  }

  return (
    <Screen
      top={
        <BackBar title={t('import.review')}>
          <Button
            kind="plain"
            label={t('import.startOver')}
            onPress={questions.length > 0 ? () => confirmDiscard(onStartOver) : onStartOver}
          />
        </BackBar>
      }
      scrolls={false}
      footer={
        <>
          <FieldError
            message={
              errors.title &&
              t('form.labelAndValue', { label: t('quiz.title'), value: errors.title })
            }
          />
          {faulty.length > 0 && (
            <FieldError
              message={t('import.faulty', {
                count: faulty.length,
                numbers: faulty.slice(0, FAULTS_NAMED).join(', '),
              })}
            />
          )}
          <Button
            label={t('import.save', { count: questions.length })}
            disabled={questions.length === 0}
            busy={save.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <List
        header={
          <>
            {notice ? <Banner icon={Info} message={notice} /> : null}
            <SkippedBanner skipped={skipped} />
            {questions.length > MAX_QUESTIONS && (
              <Banner icon={Info} message={t('import.split', { limit: MAX_QUESTIONS })} />
            )}
            {questions.length > 0 && (
              <>
                <Column padded gap="medium">
                  <InputField
                    label={t('quiz.title')}
                    value={form.title}
                    error={errors.title}
                    onChange={(typed) => change({ title: typed })}
                  />
                  <LanguageField
                    value={form.language}
                    onChange={(language) => change({ language })}
                  />
                </Column>
                <SwitchRow
                  title={t('import.shuffle')}
                  detail={t('import.shuffleDetail')}
                  on={shuffle}
                  onChange={setShuffle}
                />
              </>
            )}
          </>
        }
        items={questions}
        keyOf={({ id }) => id}
        renderItem={(question, index) => (
          <DraftQuestion
            number={index + 1}
            form={question}
            warning={warningAbout(question)}
            onChange={(changed) => replace(question, changed)}
            onRemove={() => replace(question)}
          />
        )}
        empty={<EmptyState title={t('import.none')} detail={t('import.noneDetail')} />}
      />
    </Screen>
  );
}
