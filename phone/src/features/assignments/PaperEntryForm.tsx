import { buttonOf } from '@clicker/core/live/choice';
import type { Assignment } from '@clicker/core/rows/assignment';
import type { AskedQuestion } from '@clicker/core/rows/question';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../store/hooks';
import { useFormDraft } from '../../store/useFormDraft';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { GuardedButton } from '../../ui/GuardedButton';
import { Smartphone } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListNote, SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { BackBar } from '../../ui/TopBar';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { pupilName } from '../roster/pupil-name';
import { enterFromPaper, type PupilsWork, sheetIdOf } from './assignments';

interface Props {
  assignment: Assignment;
  work: PupilsWork;
  questions: AskedQuestion[];
  /** The next pupil on the roster who has neither handed in nor begun on a phone. */
  nextId: string | undefined;
}

interface Entered {
  answers: { questionId: string; choice: number }[];
  wasLate: boolean;
}

/** One tap for each answer on a pupil's worksheet. */
export function PaperEntryForm({ assignment, work, questions, nextId }: Props): ReactNode {
  const { t } = useTranslation();
  const { now, toasts } = useDevice();
  const navigation = useAppNavigation();
  const draft = useFormDraft<Entered>('paper', sheetIdOf(assignment.id, work));
  const { answers, wasLate } = draft.value ?? {
    answers: work.sheet?.answers ?? [],
    wasLate: false,
  };
  const choices = new Map(answers.map(({ questionId, choice }) => [questionId, choice]));
  const { close } = useDiscardGuard(draft.value !== null, { onLeave: draft.discard });
  const save = useWrite(enterFromPaper, (isSaved) => {
    if (!isSaved) toasts.error(t('paperEntry.cameSecond'));
    moveOn();
  });

  function moveOn(): void {
    draft.discard();
    if (nextId) navigation.setParams({ enrollmentId: nextId });
    else close();
  }

  function toggle(questionId: string, choice: number): void {
    const others = answers.filter((answer) => answer.questionId !== questionId);
    const isTakenBack = choices.get(questionId) === choice;
    draft.set({ answers: isTakenBack ? others : [...others, { questionId, choice }], wasLate });
  }

  return (
    <Screen
      top={<BackBar title={pupilName(work.pupil, t)} detail={assignment.title} />}
      scrolls={false}
      footer={
        choices.size === 0 && nextId ? (
          <GuardedButton kind="tonal" label={t('paperEntry.skip')} onPress={moveOn} />
        ) : (
          <Button
            label={nextId ? t('paperEntry.saveAndNext') : t('common.save')}
            disabled={choices.size === 0}
            busy={save.isPending}
            onPress={() => save.mutate({ assignmentId: assignment.id, work, choices, wasLate })}
          />
        )
      }
    >
      <List
        header={
          <>
            {!work.sheet && work.startedAt !== null && (
              <Banner icon={Smartphone} message={t('paperEntry.begunOnPhone')} />
            )}
            <ListNote>{t('paperEntry.hint')}</ListNote>
            {!work.sheet && now() > assignment.dueAt && (
              <SwitchRow
                title={t('paperEntry.late')}
                on={wasLate}
                onChange={(late) => draft.set({ answers, wasLate: late })}
              />
            )}
          </>
        }
        items={questions}
        keyOf={({ id }) => id}
        renderItem={({ id, options }, index) => (
          <EntryRow
            number={index + 1}
            optionCount={options.length}
            chosen={choices.get(id)}
            onPress={(choice) => toggle(id, choice)}
          />
        )}
      />
    </Screen>
  );
}

interface RowProps {
  number: number;
  optionCount: number;
  chosen: number | undefined;
  onPress: (choice: number) => void;
}

function EntryRow({ number, optionCount, chosen, onPress }: RowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const letters = Array.from({ length: optionCount }, (_empty, choice) => buttonOf(choice));

  return (
    <View role="radiogroup" style={styles.row}>
      <View style={styles.number}>
        <Text variant="strong">{number}</Text>
      </View>
      {letters.map((letter, choice) => (
        <Touchable
          key={letter}
          role="radio"
          on={choice === chosen}
          label={t('paperEntry.choice', { number, letter })}
          onPress={() => onPress(choice)}
          style={[styles.choice, { backgroundColor: colors.raised }]}
        >
          {choice === chosen ? (
            <ChoiceMark button={letter} />
          ) : (
            <Text color="quietText">{letter}</Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.page,
    paddingVertical: space.tiny,
  },
  number: { minWidth: '10%' },
  choice: {
    flexBasis: '20%',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
});
