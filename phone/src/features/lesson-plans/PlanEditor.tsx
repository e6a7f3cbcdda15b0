import {
  PLAN_SECTIONS,
  type PlanContent,
  planContentSchema,
  type PlanSection,
} from '@clicker/core/rows/lesson-plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/form/Field';
import { InputField } from '../../ui/form/InputField';
import { useCheckedForm } from '../../ui/form/useCheckedForm';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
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
}

export function PlanEditor({ plan, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, errors, isChanged, change, submit } = useCheckedForm(planFormSchema, plan);
  const { allowLeaving } = useDiscardGuard(isChanged);
  const save = useWrite(savePlan, (planId) => {
    allowLeaving();
    onSaved(planId);
  });

  function write(section: PlanSection, typed: string): void {
    change({ body: { ...form.body, [section]: typed.split('\n') } });
  }

  return (
    <Screen
      top={<BackBar title={t('plans.edit')} />}
      footer={
        <>
          <FieldError message={(errors.body ?? errors.topic) && t('plans.fixAbove')} />
          <Button
            label={t('common.save')}
            busy={save.isPending}
            onPress={() => submit((content) => save.mutate({ ...content, id: plan.id }))}
          />
        </>
      }
    >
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
