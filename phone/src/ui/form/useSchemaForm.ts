import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** A form that is checked by the same schema as the server's, with errors in the user's language. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Parsed> {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describe(issue, t) }),
  });
}

function describe(issue: z.core.$ZodRawIssue, t: TFunction): string {
  switch (issue.code) {
    case 'too_small': {
      const count = Number(issue.minimum);
      if (issue.origin !== 'string') return t('form.tooSmall', { count });
      return count === 1 ? t('form.required') : t('form.tooShort', { count });
    }
    case 'too_big': {
      const count = Number(issue.maximum);
      return issue.origin === 'string' ? t('form.tooLong', { count }) : t('form.tooBig', { count });
    }
    case 'invalid_type':
      return issue.input === undefined ? t('form.chooseOne') : t('form.notWholeNumber');
    case 'invalid_value':
      return t('form.chooseOne');
    case 'invalid_format':
      return issue.format === 'email' ? t('form.notEmail') : t('form.invalid');
    case 'custom':
      return t(`form.problems.${String(issue.params?.problem)}`, t('form.invalid'));
    default:
      return t('form.invalid');
  }
}
