import { isLanguagePractice } from '@clicker/content/curriculum';
import { levelUnder, type OutlineItem } from '@clicker/core/curriculum/outline';
import type { CurriculumPath } from '@clicker/core/rows/curriculum-entry';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { IconBadge, NumberBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { BookOpen, Pencil } from '../../ui/icons';
import { List } from '../../ui/List';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { readOutline } from '../curriculum/curriculum';

interface Props {
  parent: CurriculumPath;
  onPick: (item: OutlineItem) => void;
  footer?: ReactElement;
  /** What to do about an empty list, for those who cannot add to it. */
  emptyDetail?: string;
  /** Scrolls above the list. */
  children?: ReactNode;
}

/** A grade's subjects or a subject's chapters, without those that the school has hidden. */
export function OutlineList({ parent, onPick, footer, emptyDetail, children }: Props): ReactNode {
  const { t } = useTranslation();
  const outline = useRead(readOutline, parent);
  const level = levelUnder(parent);
  const all = outline.data?.items ?? [];

  /** A chapter keeps its number in its book when one before it is hidden. */
  function numberOf(chapter: OutlineItem): number {
    return (
      all.filter(({ book }) => chapter.book === null || book === chapter.book).indexOf(chapter) + 1
    );
  }

  return (
    <List
      header={
        <>
          {children}
          {outline.data && <ListHeading title={t(`bank.sources.${outline.data.source}`)} />}
        </>
      }
      items={all.filter(({ hidden }) => !hidden)}
      keyOf={({ key }) => key}
      renderItem={(item) => (
        <ListRow
          start={
            level === 'chapters' ? (
              <NumberBadge number={numberOf(item)} />
            ) : (
              <IconBadge icon={BookOpen} />
            )
          }
          title={item.name}
          detail={[item.book, isLanguagePractice(item.key) && t('bank.languagePractice')]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onPick(item)}
        />
      )}
      footer={footer}
      empty={
        outline.data ? (
          <EmptyState
            title={t(`curriculum.${level}.empty`)}
            detail={emptyDetail ?? t('bank.addWithPencil')}
          />
        ) : (
          <Loading query={outline} />
        )
      }
    />
  );
}

export function EditOutlineButton(place: { path: CurriculumPath; name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Pencil}
      label={t(`curriculum.${levelUnder(place.path)}.edit`)}
      onPress={() => navigation.navigate('EditOutline', place)}
    />
  );
}
