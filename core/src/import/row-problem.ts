import type { z } from 'zod';
import type { TableRow } from '../spreadsheets/read-table';

/** Why one row is skipped. Whoever shows it has the words, so that the app can translate them. */
export type RowProblem =
  | { code: 'date' | 'formula' | 'missing' | 'unstorableText'; column: string }
  | { code: 'tooLong' | 'tooMany'; column: string; limit: number }
  | { code: 'widerThanHeader' | 'tooManyOptions' | 'sameOptions' }
  | { code: 'unknownAnswer' | 'ambiguousAnswer' | 'unknownTopic'; value: string }
  | { code: 'unknownGrade' | 'unknownDifficulty' | 'unknownLanguage'; value: string }
  | { code: 'ambiguousTopic'; value: string; topicIds: string[] };

export interface SkippedRow {
  rowNumber: number;
  problem: RowProblem;
}

export type RowResult<Value> = { rowNumber: number; value: Value } | SkippedRow;

class BadRow extends Error {
  readonly problem: RowProblem;

  constructor(problem: RowProblem) {
    super(problem.code);
    this.problem = problem;
  }
}

/** Gives up on the row that `readEachRow` is reading. */
export function skipRow(problem: RowProblem): never {
  throw new BadRow(problem);
}

/** Null where `read` would give up on the row: for a cell that the row can do without. */
export function unlessBad<Value>(read: () => Value): Value | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof BadRow) return null;
    throw error;
  }
}

/** A bad row costs only itself. */
export function* readEachRow<Title extends string, Value>(
  rows: Iterable<TableRow<Title>>,
  read: (cells: TableRow<Title>['cells']) => Value,
): Generator<RowResult<Value>> {
  for (const { number: rowNumber, cells, spoiltCells, cellsPastHeader } of rows) {
    try {
      const [cell] = spoiltCells;
      if (cell) skipRow({ code: cell.spoilt, column: cell.column });
      // Such as a row of a template that has only its serial number filled in.
      if (Object.keys(cells).length === 0) continue;
      if (cellsPastHeader.length > 0) skipRow({ code: 'widerThanHeader' });
      yield { rowNumber, value: read(cells) };
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      yield { rowNumber, problem: error.problem };
    }
  }
}

/** Holds a cell's text, or the list in it, to the schema of the field that it will fill. */
export function checked<Value extends string | string[]>(
  column: string,
  schema: z.ZodType<Value>,
  value: Value | undefined,
): Value {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;

  const [issue] = error.issues;
  if (issue?.code === 'too_big') {
    const code = issue.origin === 'array' ? 'tooMany' : 'tooLong';
    skipRow({ code, column, limit: Number(issue.maximum) });
  }
  return skipRow({ code: issue?.code === 'custom' ? 'unstorableText' : 'missing', column });
}
