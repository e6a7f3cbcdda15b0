import { personSchema } from '@clicker/core/accounts/credentials';
import { ROLES } from '@clicker/core/rows/user';
import { Activity, type ReactNode, useState } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { NewPasswordField } from './NewPasswordField';
import { ParentStep, StudentStep } from './FamilySteps';
import { StaffStep } from './StaffStep';

const firstStepSchema = personSchema.extend({ role: z.enum(ROLES) });

type FirstStep = z.infer<typeof firstStepSchema>;

/** Two steps on one screen, so that the password is never put in the navigator's state. */
export function SignUpScreen(): ReactNode {
  const { language } = useTranslation().i18n;
  const form = useSchemaForm(firstStepSchema, { email: '', password: '', name: '', language });
  const [firstStep, setFirstStep] = useState<FirstStep | null>(null);
  const [step, setStep] = useState<1 | 2>(1);
  useDiscardGuard(step === 1 && form.formState.isDirty, {
    stepBack: step === 2 ? () => setStep(1) : undefined,
  });

  function goOn(values: FirstStep): void {
    setFirstStep(values);
    setStep(2);
  }

  return (
    <>
      {step === 1 && <PersonStep form={form} onDone={goOn} />}
      {/* Only hidden, so that going back to mend the email loses nothing here. */}
      <Activity mode={step === 2 ? 'visible' : 'hidden'}>
        {firstStep && <RoleStep {...firstStep} />}
      </Activity>
    </>
  );
}

function RoleStep({ role, ...person }: FirstStep): ReactNode {
  switch (role) {
    case 'teacher':
    case 'principal':
      return <StaffStep key={role} person={person} role={role} />;
    case 'student':
      return <StudentStep person={person} />;
    case 'parent':
      return <ParentStep person={person} />;
  }
}

interface PersonStepProps {
  form: UseFormReturn<FirstStep, unknown>;
  onDone: (firstStep: FirstStep) => void;
}

function PersonStep({ form, onDone }: PersonStepProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const submit = form.handleSubmit((values) => onDone(values));

  return (
    <Screen
      top={<BackBar title={t('account.signUp')} />}
      footer={<Button label={t('common.continue')} onPress={() => void submit()} />}
    >
      <Column padded gap="medium">
        <TextField control={control} name="email" kind="email" label={t('account.email')} />
        <NewPasswordField control={control} name="password" label={t('account.password')} />
        <TextField control={control} name="name" kind="name" label={t('account.name')} />
        <Controller
          control={control}
          name="role"
          render={({ field, fieldState }) => (
            <Field label={t('signUp.role')} error={fieldState.error?.message}>
              <Chips
                label={t('signUp.role')}
                options={ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      </Column>
    </Screen>
  );
}
