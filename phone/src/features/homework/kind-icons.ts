import type { AssignmentKind } from '@clicker/core/rows/assignment';
import { type IconShape, NotebookPen, Timer } from '../../ui/icons';

export const KIND_ICONS: Record<AssignmentKind, IconShape> = { homework: NotebookPen, test: Timer };
