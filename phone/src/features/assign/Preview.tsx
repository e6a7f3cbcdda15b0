import { groupedBy } from '@clicker/core/grouped';
import { canBeDueAt } from '@clicker/core/homework/status';
import type { AskedQuestion } from '@clicker/core/rows/question';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useWrite } from '../../store/hooks';
import { NumberBadge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { GuardedButton } from '../../ui/GuardedButton';
import { Info } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Picker } from '../../ui/Picker';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { QuestionPreview } from '../bank/QuestionPreview';
import { factsOf } from '../homework/facts';
import { assign, type Plan, type PupilsSet, type Terms } from './plan';

interface Props {
  plan: Plan;
  terms: Terms;
  onAssigned: (assignmentId: string) => void;
}

export function Preview({ plan, terms, onAssigned }: Props): ReactNode {
  const { t } = useTranslation();
  const { now, toasts } = useDevice();
  const save = useWrite(assign, onAssigned);

  function confirm(): void {
    if (canBeDueAt(terms.dueAt, now())) save.mutate({ plan, terms });
    else toasts.error(t('assign.dueInPast'));
  }

  const header = (
    <>
      <ListRow
        title={factsOf({ ...plan, ...terms }, t)}
        detail={t('homework.due', { at: terms.dueAt })}
      />
      <Shortfall {...plan} />
    </>
  );
  return (
    <Screen
      top={<BackBar title={plan.title} detail={t('assign.preview')} />}
      scrolls={false}
      footer={
        <GuardedButton
          label={t('assign.confirm')}
          busy={save.isPending}
          disabled={plan.questions.length === 0 || save.isSuccess}
          onPress={confirm}
        />
      }
    >
      {plan.sets && plan.questions.length > 0 ? (
        <List
          header={header}
          items={plan.sets}
          keyOf={({ pupil }) => pupil.id}
          renderItem={(set) => <MixRow {...set} />}
        />
      ) : (
        <Questions questions={plan.questions} header={header} />
      )}
    </Screen>
  );
}

function Shortfall({ questions, sets, wantedCount, filledCount }: Plan): ReactNode {
  const { t } = useTranslation();
  const count = questions.length;
  const short = sets?.filter((set) => set.questions.length < count) ?? [];
  return (
    <>
      {count > 0 && count < wantedCount && (
        <Banner icon={Info} message={t('assign.shortChapter', { count })} />
      )}
      {filledCount > 0 && (
        <Banner icon={Info} message={t('assign.filled', { count: filledCount })} />
      )}
      {short.length > 0 && (
        <Banner icon={Info} message={t('assign.shortSets', { count: short.length })} />
      )}
    </>
  );
}

function MixRow({ pupil, questions, weakTopicIds }: PupilsSet): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const mix = [...groupedBy(questions, ({ topicId }) => topicId ?? '')]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([topicId, own]) =>
      t(weakTopicIds.includes(topicId) ? 'assign.weakShare' : 'assign.share', {
        number: own.length,
        topic: own[0]?.topicName,
      }),
    );

  return (
    <>
      <ListRow
        start={<NumberBadge number={pupil.rollNumber} />}
        title={pupil.rosterName}
        detail={mix.join('\n') || t('assign.nothingLeft')}
        onPress={mix.length > 0 ? () => setOpen(true) : undefined}
      />
      {open && (
        <Picker title={pupil.rosterName} onClose={() => setOpen(false)}>
          <Questions questions={questions} />
        </Picker>
      )}
    </>
  );
}

function Questions(props: { questions: AskedQuestion[]; header?: ReactElement }): ReactNode {
  const { t } = useTranslation();
  return (
    <List
      header={props.header}
      items={props.questions}
      keyOf={({ id }) => id}
      renderItem={(question, index) => <QuestionPreview question={question} number={index + 1} />}
      empty={<EmptyState title={t('bank.noQuestions')} detail={t('assign.noQuestionsDetail')} />}
    />
  );
}
