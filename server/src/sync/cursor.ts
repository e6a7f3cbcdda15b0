import { z } from 'zod';

const cursorSchema = z.object({
  epoch: z.string(),
  access: z.string(),
  protocolVersion: z.int(),
  /** True from the start of a pull of everything until its last page. */
  isFullPull: z.boolean(),
  /** For each scope, the version up to which the phone has every row that it may read. */
  positions: z.record(z.string(), z.int().min(0)),
});

/** Not signed: a forged cursor only changes which of their own rows its sender gets. */
export type Cursor = z.infer<typeof cursorSchema>;

/** What positions depend on. When any of it changes, rows behind them may be missing. */
export type CursorBasis = Pick<Cursor, 'epoch' | 'access' | 'protocolVersion'>;

export function startingCursor(basis: CursorBasis): Cursor {
  return { ...basis, isFullPull: true, positions: {} };
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Null when the pull has to start again. */
export function resumeCursor(encoded: string, basis: CursorBasis): Cursor | null {
  const cursor = decodeCursor(encoded);
  const stillHolds =
    cursor?.epoch === basis.epoch &&
    cursor.access === basis.access &&
    cursor.protocolVersion === basis.protocolVersion;
  return stillHolds ? cursor : null;
}

function decodeCursor(encoded: string): Cursor | null {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(encoded, 'base64url').toString()));
  } catch {
    // Refusing it would leave the phone sending the same cursor for ever.
    return null;
  }
}
