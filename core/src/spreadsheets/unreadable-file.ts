/** Why a whole file is refused. Whoever shows it has the words, so that the app can translate them. */
export type FileProblem =
  | { code: 'wrongKind' | 'oldOrLockedWorkbook' | 'damaged' | 'tooLarge' | 'notUtf8' | 'empty' }
  | { code: 'brokenQuotes' | 'rowTooLong'; rowNumber: number }
  | { code: 'missingColumns'; columns: string[] }
  | { code: 'repeatedColumn'; column: string }
  | { code: 'severalSheets'; sheets: string[] };

export class UnreadableFile extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem, options?: ErrorOptions) {
    super(problem.code, options);
    this.problem = problem;
  }
}
