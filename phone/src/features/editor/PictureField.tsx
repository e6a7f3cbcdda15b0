import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PicturePick, PictureSource } from '../../device/device';
import { useDevice } from '../../device/useDevice';
import { useWrite } from '../../store/hooks';
import { savePicture } from '../../store/pictures';
import type { Store } from '../../store/store';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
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

  async function pick(
    store: Store,
    source: PictureSource,
  ): Promise<{ outcome: PicturePick['outcome']; id?: string }> {
    const picked = await pictures.pick(source);
    if (picked.outcome !== 'picked') return picked;
    return { outcome: picked.outcome, id: await savePicture(store, picked.base64) };
  }

  const picking = useWrite(pick, ({ id }) => {
    if (id) onChange(id);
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
    </Field>
  );
}
