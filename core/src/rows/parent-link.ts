import type { z } from 'zod';
import { id, syncedRow } from './fields';

/** Lets a parent follow a student. The server alone writes it. */
export const parentLinkSchema = syncedRow.extend({ parentId: id, studentId: id });

export type ParentLink = z.infer<typeof parentLinkSchema>;
