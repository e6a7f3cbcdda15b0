import {
  PLAN_SECTIONS,
  type PlanContent,
  planContentSchema,
  type PlanSection,
} from '@clicker/core/rows/lesson-plan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWrite } from '../../store/hooks';
import { useFormDraft } from '../../store/useFormDraft';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { checked, type Errors } from '../../ui/form/errors';
import { FieldError } from '../../ui/form/Field';
import { InputField } from '../../ui/form/InputField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { Smartphone } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { TopicFields } from '../ai/TopicFields';
import { savePlan } from './lesson-plans';

const planFormSchema = z.preprocess(
  (form: PlanContent) => ({
    ...form,
    body: Object.fromEntries(
      PLAN_SECTIONS.map((section) => [
        section,
        form.body[section].filter((line) => line.trim() !== ''),
      ]),
    ),
  }),
  planContentSchema,
);

interface Props {
  plan: PlanContent & { id: string };
  onSaved: (planId: string) => void;
  /** Where the editor is a step of another screen. */
  onBack?: () => void;
}

interface Edited {
  form: PlanContent;
  /** The plan's words when these edits began. */
  begunFrom: string;
}

export function PlanEditor({ plan, onSaved, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const draft = useFormDraft<Edited>('plan', plan.id);
  const { form, begunFrom } = draft.value ?? { form: plan, begunFrom: wordsOf(plan) };
  const [errors, setErrors] = useState<Errors>({});
  const { allowLeaving } = useDiscardGuard(draft.value !== null, {
    onLeave: draft.discard,
    stepBack: onBack && stepBack,
  });
  const save = useWrite(savePlan, (planId) => {
    allowLeaving();
    onSaved(planId);
  });

  function stepBack(): void {
    draft.discard();
    onBack?.();
  }

  function change(changes: Partial<PlanContent>): void {
    draft.set({ form: { ...form, ...changes }, begunFrom });
    setErrors({});
  }

  function submit(): void {
    const result = checked(planFormSchema, form, t);
    setErrors(result.errors);
    if (result.data) save.mutate({ ...result.data, id: plan.id });
  }

  function write(section: PlanSection, typed: string): void {
    change({ body: { ...form.body, [section]: typed.split('\n') } });
  }

  return (
    <Screen
      top={<BackBar title={t('plans.edit')} />}
      footer={
        <>
          <FieldError message={(errors.body ?? errors.topic) && t('form.fixAbove')} />
          <Button label={t('common.save')} busy={save.isPending} onPress={submit} />
        </>
      }
    >
      {save.isIdle && begunFrom !== wordsOf(plan) && (
        <Banner icon={Smartphone} message={t('plans.changedElsewhere')}>
          <Button kind="plain" label={t('plans.useNewer')} onPress={() => draft.set(null)} />
        </Banner>
      )}
      <Column padded>
        {PLAN_SECTIONS.map((section) => (
          <InputField
            key={section}
            kind="paragraph"
            label={t(`plans.sections.${section}`)}
            hint={t('plans.onePerLine')}
            value={form.body[section].join('\n')}
            error={errors[`body.${section}`]}
            onChange={(typed) => write(section, typed)}
          />
        ))}
        <TopicFields form={form} errors={errors} onChange={change} />
      </Column>
    </Screen>
  );
}

function wordsOf({ topic, grade, body }: PlanContent): string {
  return JSON.stringify([topic, grade, PLAN_SECTIONS.map((section) => body[section])]);
}
