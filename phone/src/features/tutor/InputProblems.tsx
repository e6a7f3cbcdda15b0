import { MAX_MEGAPIXELS } from '@clicker/core/pictures/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/form/Field';
import type { Photo } from './usePhoto';
import type { Talk } from './useTalk';

interface Props {
  photo: Photo;
  talk: Talk;
  onFixing: () => void;
}

/** Why the camera or the microphone gave nothing. */
export function InputProblems({ photo, talk, onFixing }: Props): ReactNode {
  const { t } = useTranslation();
  const { listening } = useDevice();

  function openSettings(): void {
    onFixing();
    void listening.openSettings();
  }

  return (
    <>
      <FieldError
        message={photo.problem && t(`picture.problems.${photo.problem}`, { limit: MAX_MEGAPIXELS })}
      />
      <FieldError message={talk.problem ? t(`tutor.microphone.${talk.problem}`) : undefined} />
      {[photo.problem, talk.problem].includes('blocked') && (
        <Button kind="plain" label={t('bluetooth.blocked.fix')} onPress={openSettings} />
      )}
    </>
  );
}
