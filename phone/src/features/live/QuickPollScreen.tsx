import { buttonOf } from '@clicker/core/live/choice';
import { askedQuestionSchema } from '@clicker/core/rows/question';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ChoiceMark } from '../../ui/ChoiceMark';
import { InputField } from '../../ui/form/InputField';
import { TextField } from '../../ui/form/TextField';
import { useCheckedForm } from '../../ui/form/useCheckedForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column, Row } from '../../ui/layout';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { readClass } from '../classes/classes';
import { ProjectorSwitch } from './ProjectorSwitch';
import { startPoll } from './start-session';
import { useGoLive } from './useGoLive';

const ownOptionsSchema = z.object({
  options: z
    .string()
    .transform((typed) => typed.split('\n').filter((line) => line.trim() !== ''))
    .pipe(askedQuestionSchema.shape.options),
});

export function QuickPollScreen({ route }: ScreenProps<'QuickPoll'>): ReactNode {
  const { classId } = route.params;
  const { t } = useTranslation();
  const taught = useRead(readClass, classId).data;
  const goLive = useGoLive(classId);
  const stem = z
    .string()
    .transform((typed) => typed.trim() || t('poll.title'))
    .pipe(askedQuestionSchema.shape.stem);
  const form = useSchemaForm(z.object({ stem }), { stem: '' });
  const own = useCheckedForm(ownOptionsSchema, { options: '' });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty || own.isChanged);
  const start = useWrite(startPoll, () => {
    allowLeaving();
    goLive();
  });

  const lettered = [0, 1, 2, 3].map((option) => t('quiz.option', { letter: buttonOf(option) }));
  const kinds = [
    { title: t('poll.fourOptions'), options: lettered },
    { title: t('poll.threeOptions'), options: lettered.slice(0, 3) },
    { title: t('poll.yesOrNo'), options: [t('poll.yes'), t('poll.no')] },
    { title: t('poll.trueOrFalse'), options: [t('poll.true'), t('poll.false')] },
  ];

  function startWith(options: string[]): void {
    if (start.isPending) return;
    void form.handleSubmit((poll) => start.mutate({ ...poll, classId, options }))();
  }

  return (
    <Screen top={<BackBar title={t('poll.title')} detail={taught?.name} />}>
      <Column padded>
        <TextField
          control={form.control}
          name="stem"
          label={t('poll.question')}
          hint={t('poll.questionHint')}
        />
      </Column>
      <ProjectorSwitch />
      <ListHeading title={t('poll.pickToStart')} />
      {kinds.map(({ title, options }) => (
        <ListRow
          key={title}
          title={title}
          status={
            <Row gap="tiny">
              {options.map((option, index) => (
                <ChoiceMark key={option} button={buttonOf(index)} size={32} />
              ))}
            </Row>
          }
          onPress={() => startWith(options)}
        />
      ))}
      <Column padded gap="small">
        <InputField
          kind="exactLines"
          label={t('poll.ownOptions')}
          hint={t('poll.ownOptionsHint')}
          value={own.form.options}
          error={own.errors.options}
          onChange={(options) => own.change({ options })}
        />
        <Button
          kind="tonal"
          label={t('ready.start')}
          onPress={() => own.submit(({ options }) => startWith(options))}
        />
      </Column>
    </Screen>
  );
}
