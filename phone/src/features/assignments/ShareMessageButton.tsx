import type { Assignment } from '@clicker/core/rows/assignment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useRead } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Share2 } from '../../ui/icons';
import { readClass } from '../classes/classes';
import { factsOf } from '../homework/facts';

/** The message names no pupil and no class code, since it may be forwarded anywhere. */
export function ShareMessageButton({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { sharing, toasts } = useDevice();
  const taught = useRead(readClass, assignment.classId).data;

  function share(): void {
    const message = t('assignment.message', {
      className: taught?.name,
      subject: taught?.subject,
      title: assignment.title,
      facts: factsOf(assignment, t),
      due: t('homework.due', { at: assignment.dueAt }),
    });
    sharing.shareText(message).catch(() => toasts.error(t('errors.cannotShare')));
  }

  return (
    <Button
      kind="tonal"
      icon={Share2}
      label={t('assignment.share')}
      disabled={!taught}
      onPress={share}
    />
  );
}
