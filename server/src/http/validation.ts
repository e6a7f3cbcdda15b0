import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { HttpError } from './errors';

/** Enough to fix a form by, and it keeps the reply small whatever was sent. */
const MAX_FAULTS_NAMED = 5;

interface Fault {
  path: PropertyKey[];
  message: string;
  /** A value outside a fixed set, such as a role, which is how a union's options differ. */
  isWrongChoice: boolean;
}

/** Parses a part of a request with its zod schema. A refusal names the fields at fault. */
export const validateWithZod: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) => {
  return (data) => {
    const result = schema.safeParse(data);
    if (result.success) return { value: result.data };

    const sentences = faultsIn(result.error.issues)
      .slice(0, MAX_FAULTS_NAMED)
      .map(({ path, message }) => `${[httpPart, ...path].join('.')}: ${message}`);
    return { error: new HttpError('invalidRequest', sentences.join('; ')) };
  };
};

/** zod says only "Invalid input" of a union, so this looks into the option that was meant. */
function faultsIn(issues: z.core.$ZodIssue[], parentPath: PropertyKey[] = []): Fault[] {
  return issues.flatMap((issue) => {
    const path = [...parentPath, ...issue.path];
    const options = issue.code === 'invalid_union' ? issue.errors : [];
    const [nearest] = options.map((option) => faultsIn(option, path)).sort(byNearness);
    return (
      nearest ?? { path, message: issue.message, isWrongChoice: issue.code === 'invalid_value' }
    );
  });
}

function byNearness(one: Fault[], other: Fault[]): number {
  return countWrongChoices(one) - countWrongChoices(other) || one.length - other.length;
}

function countWrongChoices(faults: Fault[]): number {
  return faults.filter(({ isWrongChoice }) => isWrongChoice).length;
}
