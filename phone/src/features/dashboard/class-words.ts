import type { TFunction } from 'i18next';
import type { SchoolClass } from './dashboard';

export function teacherText({ teacherName }: SchoolClass, t: TFunction): string {
  return teacherName ?? t('school.noTeacher');
}

export function syncedText({ syncedAt }: SchoolClass, t: TFunction): string {
  return syncedAt === null ? t('sync.never') : t('dashboard.synced', { at: syncedAt });
}
