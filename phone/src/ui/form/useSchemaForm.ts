import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeIssue } from './errors';

/** A form that is checked by the same schema as the server's, with errors in the user's language. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Parsed> {
  const { t } = useTranslation();
  return useForm({
    defaultValues,
    // Focus would bring the keyboard back over the error.
    shouldFocusError: false,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, t) }),
  });
}
