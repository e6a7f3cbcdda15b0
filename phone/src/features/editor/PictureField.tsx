import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureSource } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useWrite } from '../../store/hooks';
import { savePicture } from '../../store/pictures';
import { Button } from '../../ui/Button';
import { Field, FieldError } from '../../ui/form/Field';
import { Camera, Image, Trash } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Picture } from '../results/Picture';
import { useRecoveredPhoto } from './useRecoveredPhoto';

interface Props {
  pictureId: string | null;
  onChange: (pictureId: string | null) => void;
}

export function PictureField({ pictureId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { pictures } = useDevice();
  const recoveredId = useRecoveredPhoto();

  const save = useWrite(savePicture, onChange);
  const picking = useMutation({
    mutationFn: (source: PictureSource) => pictures.pick(source),
    onSuccess(picked) {
      if (picked.outcome === 'picked') save.mutate(picked.base64);
    },
  });
  const outcome = picking.data?.outcome;

  if (pictureId !== null) {
    return (
      <>
        <Picture id={pictureId} />
        <Button
          kind="plain"
          icon={Trash}
          label={t('picture.remove')}
          onPress={() => onChange(null)}
        />
      </>
    );
  }
  return (
    <Field
      label={t('picture.add')}
      error={outcome === 'denied' || outcome === 'blocked' ? t('picture.denied') : undefined}
    >
      <Row wraps gap="none">
        <Button
          kind="plain"
          icon={Camera}
          label={t('picture.camera')}
          disabled={picking.isPending}
          onPress={() => picking.mutate('camera')}
        />
        <Button
          kind="plain"
          icon={Image}
          label={t('picture.gallery')}
          busy={picking.isPending}
          onPress={() => picking.mutate('gallery')}
        />
        {recoveredId !== null && (
          <Button
            kind="plain"
            label={t('picture.recovered')}
            onPress={() => onChange(recoveredId)}
          />
        )}
        {outcome === 'blocked' && (
          <Button
            kind="plain"
            label={t('bluetooth.blocked.fix')}
            onPress={() => void pictures.openSettings()}
          />
        )}
      </Row>
      {picking.isError && <FieldError message={t('picture.unreadable')} />}
    </Field>
  );
}
