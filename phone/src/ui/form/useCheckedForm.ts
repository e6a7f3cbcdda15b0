import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { checked, type Errors } from './errors';

export interface CheckedForm<Values, Parsed> {
  form: Values;
  errors: Errors;
  isChanged: boolean;
  change: (changes: Partial<Values>) => void;
  reset: () => void;
  /** Shows what is wrong, or calls back with the parsed values. */
  submit: (onValid: (parsed: Parsed) => void) => void;
}

/** For a small form made of controls that take a value and an `onChange`. */
export function useCheckedForm<Values, Parsed>(
  schema: z.ZodType<Parsed>,
  initial: Values,
): CheckedForm<Values, Parsed> {
  const { t } = useTranslation();
  const [opened] = useState(initial);
  const [form, setForm] = useState(opened);
  const [errors, setErrors] = useState<Errors>({});

  return {
    form,
    errors,
    isChanged: form !== opened,
    change(changes) {
      setForm((current) => ({ ...current, ...changes }));
      setErrors({});
    },
    reset: () => setForm(opened),
    submit(onValid) {
      const result = checked(schema, form, t);
      setErrors(result.errors);
      if (result.data) onValid(result.data);
    },
  };
}
