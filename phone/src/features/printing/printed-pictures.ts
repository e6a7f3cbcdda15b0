import type { AskedQuestion } from '@clicker/core/rows/question';
import type { TFunction } from 'i18next';
import { readPicture } from '../../store/pictures';
import type { Store } from '../../store/store';
import { ExplainedError } from '../requests/explained-error';

/** The questions' pictures as data URIs, by id. A paper is not printed with one missing. */
export async function readPrintedPictures(
  store: Store,
  questions: readonly Pick<AskedQuestion, 'pictureId'>[],
  t: TFunction,
): Promise<Map<string, string>> {
  const pictures = new Map<string, string>();
  for (const id of questions.flatMap(({ pictureId }) => pictureId ?? [])) {
    const uri = await store.read((db) => readPicture(db, id));
    if (uri === null) throw new ExplainedError(t('paper.pictureMissing'));
    pictures.set(id, uri);
  }
  return pictures;
}
