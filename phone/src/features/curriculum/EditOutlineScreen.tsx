import { MAX_TOPICS_PER_CHAPTER } from '@clicker/core/curriculum/chapter';
import { levelUnder } from '@clicker/core/curriculum/outline';
import { MAX_ITEMS_IN_LIST } from '@clicker/core/rows/curriculum-entry';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useRead, useWrite } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ArrowDown, ArrowUp, Plus } from '../../ui/icons';
import { Fill, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListHeading, ListRow } from '../../ui/ListRow';
import { LoadingScreen } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { moveItem, readOutline } from './curriculum';

/** One list of the school's curriculum: a grade's subjects, a subject's chapters or a chapter's topics. */
export default function EditOutlineScreen({
  route,
  navigation,
}: ScreenProps<'EditOutline'>): ReactNode {
  const { path: parent, name } = route.params;
  const { t } = useTranslation();
  const outline = useRead(readOutline, parent);
  const move = useWrite(moveItem);
  if (!outline.data) return <LoadingScreen query={outline} />;

  const { items } = outline.data;
  const level = levelUnder(parent);
  const limit = level === 'topics' ? MAX_TOPICS_PER_CHAPTER : MAX_ITEMS_IN_LIST;

  return (
    <Screen
      top={<BackBar title={t(`curriculum.${level}.edit`)} detail={name} />}
      scrolls={false}
      footer={
        <Button
          icon={Plus}
          label={t(`curriculum.${level}.add`)}
          disabled={items.length >= limit}
          onPress={() => navigation.navigate('AddItem', { parent })}
        />
      }
    >
      <List
        header={<ListHeading title={t('curriculum.forWholeSchool')} />}
        items={items}
        keyOf={({ key }) => key}
        renderItem={(item) => (
          <Row gap="none">
            <Fill>
              <ListRow
                title={item.name}
                detail={item.hidden ? t('curriculum.hidden') : undefined}
                onPress={() => navigation.navigate('EditItem', { parent, item })}
              />
            </Fill>
            <IconButton
              icon={ArrowUp}
              label={t('common.moveUp', { name: item.name })}
              onPress={() => move.mutate({ parent, key: item.key, by: -1 })}
            />
            <IconButton
              icon={ArrowDown}
              label={t('common.moveDown', { name: item.name })}
              onPress={() => move.mutate({ parent, key: item.key, by: 1 })}
            />
          </Row>
        )}
        empty={
          <EmptyState title={t(`curriculum.${level}.empty`)} detail={t('curriculum.addTheFirst')} />
        }
      />
    </Screen>
  );
}
