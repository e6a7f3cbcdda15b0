import type { TFunction } from 'i18next';
import type { z } from 'zod';

/** Messages by path. A fault at `options.1` is also listed under `options`. */
export type Errors = Partial<Record<string, string>>;

/** For a form that keeps its own state. `data` is there only when nothing is wrong. */
export function checked<Values, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  values: Values,
  t: TFunction,
): { data?: Parsed; errors: Errors } {
  const { data, error } = schema.safeParse(values, { error: (issue) => describeIssue(issue, t) });
  const errors: Errors = {};
  for (const { path, message } of error?.issues ?? []) {
    for (let depth = 1; depth <= path.length; depth++)
      errors[path.slice(0, depth).join('.')] ??= message;
  }
  return { data, errors };
}

export function errorsUnder(path: string, errors: Errors): Errors {
  const within = Object.entries(errors).filter(([each]) => each.startsWith(`${path}.`));
  return Object.fromEntries(
    within.map(([each, message]) => [each.slice(path.length + 1), message]),
  );
}

export function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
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
