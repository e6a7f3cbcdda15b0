import type { Role } from '@clicker/core/rows/user';
import { Backpack, HeartHandshake, type IconShape, Presentation, School } from '../../ui/icons';

export const ROLE_ICONS: Record<Role, IconShape> = {
  teacher: Presentation,
  student: Backpack,
  principal: School,
  parent: HeartHandshake,
};
