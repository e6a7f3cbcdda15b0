import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { pictureUriOf } from '../../store/pictures';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/form/Field';
import { Input } from '../../ui/form/Input';
import { IconButton } from '../../ui/IconButton';
import { Camera, Image as ImageIcon, Mic, X } from '../../ui/icons';
import { Fill, Row } from '../../ui/layout';
import { radius, touchHeight } from '../../ui/theme';
import type { Photo } from './usePhoto';
import type { Talk } from './useTalk';

interface Props {
  text: string;
  error: string | undefined;
  photo: Photo;
  talk: Talk;
  sendLabel: string;
  onChange: (text: string) => void;
  onSend: () => void;
}

export function Composer({
  text,
  error,
  photo,
  talk,
  sendLabel,
  onChange,
  onSend,
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {photo.takeRecovered && (
        <Button kind="plain" label={t('picture.recovered')} onPress={photo.takeRecovered} />
      )}
      <Input
        kind="message"
        label={t('tutor.question')}
        placeholder={t('tutor.question')}
        value={text}
        invalid={error !== undefined}
        onChange={onChange}
      />
      <FieldError message={error} />
      <Row gap="tiny">
        {photo.base64 ? (
          <>
            <Image
              alt={t('tutor.photo')}
              source={{ uri: pictureUriOf(photo.base64) }}
              style={styles.photo}
            />
            <IconButton icon={X} label={t('picture.remove')} onPress={photo.remove} />
          </>
        ) : (
          <>
            <IconButton
              icon={Camera}
              label={t('picture.camera')}
              onPress={() => photo.pick('camera')}
            />
            <IconButton
              icon={ImageIcon}
              label={t('picture.gallery')}
              onPress={() => photo.pick('gallery')}
            />
          </>
        )}
        <IconButton icon={Mic} label={t('tutor.talk')} onPress={() => void talk.listen()} />
        <Fill>
          <Button label={sendLabel} busy={photo.isPending} onPress={onSend} />
        </Fill>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: touchHeight.least, height: touchHeight.least, borderRadius: radius.small },
});
