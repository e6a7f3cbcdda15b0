import type { Note } from '@clicker/core/rows/note';
import { boundsOfAll } from '@clicker/core/whiteboard/bounds';
import { clamp } from '@clicker/core/whiteboard/geometry';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type View } from 'react-native';
import { useDevice } from '../../../device/useDevice';
import { useRead } from '../../../store/hooks';
import { Image } from '../../../ui/icons';
import { Loading } from '../../../ui/Loading';
import { MAX_CONTENT_WIDTH, space } from '../../../ui/theme';
import { fileNameOf } from '../../printing/file-name';
import { RequestRow } from '../../requests/RequestRow';
import { BoardPicture } from '../canvas/BoardPicture';
import { readItems } from '../notes';

/** Shows the picture that will be shared, since that is what is captured. */
export function ShareImage({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * space.page;
  const items = useRead(readItems, note.id);
  const picture = useRef<View>(null);
  const share = useMutation({
    mutationFn: () => sharing.shareView(`${fileNameOf(note.title)}.png`, picture),
  });
  if (!items.data) return <Loading query={items} />;

  const box = boundsOfAll(items.data);
  if (!box) return null;
  return (
    <>
      <RequestRow
        icon={Image}
        title={t('whiteboard.shareImage')}
        detail={t('whiteboard.shareImageDetail')}
        request={share}
        onPress={share.mutate}
      />
      <BoardPicture
        ref={picture}
        items={items.data}
        width={width}
        height={width * clamp(box.height / box.width, 0.5, 3)}
      />
    </>
  );
}
