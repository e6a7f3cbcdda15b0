import { MAX_MEGAPIXELS } from '@clicker/core/pictures/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { Camera, Image, Trash } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Picture } from './Picture';
import type { PicturePicker } from './usePicturePicker';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Image },
] as const;

interface Props {
  /** A question, or whatever else has the picture. */
  holder: { id: string; pictureId: string | null };
  picker: PicturePicker;
  onChange: (pictureId: string | null) => void;
}

export function PictureField({ holder, picker, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { pending, problem, takeRecovered } = picker;

  if (holder.pictureId !== null) {
    return (
      <>
        <Picture id={holder.pictureId} />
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
      error={problem && t(`picture.problems.${problem}`, { limit: MAX_MEGAPIXELS })}
    >
      <Row wraps gap="none">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            kind="plain"
            icon={icon}
            label={t(`picture.${source}`)}
            busy={pending === source}
            disabled={pending !== undefined}
            onPress={() => picker.pick({ holderId: holder.id, source })}
          />
        ))}
        {takeRecovered && (
          <Button
            kind="plain"
            label={t('picture.recovered')}
            onPress={() => takeRecovered(holder.id)}
          />
        )}
        {problem === 'blocked' && (
          <Button kind="plain" label={t('bluetooth.blocked.fix')} onPress={picker.openSettings} />
        )}
      </Row>
    </Field>
  );
}
