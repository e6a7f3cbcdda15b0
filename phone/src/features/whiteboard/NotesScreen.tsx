import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import { useReadInSight } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SearchBox } from '../../ui/form/SearchBox';
import { IconButton } from '../../ui/IconButton';
import { EllipsisVertical, KeyRound, Plus } from '../../ui/icons';
import { Fill, Row } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { UnlessTyping } from '../../ui/UnlessTyping';
import { TabTop } from '../accounts/TabTop';
import { BoardPicture } from './canvas/BoardPicture';
import { type ListedNote, readItems, searchNotes } from './notes';

/** The first ones drawn, which are enough to know a note by. */
const SHAPES_IN_A_THUMBNAIL = 80;

export function NotesScreen(): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const notes = useReadInSight(searchNotes, search);
  const hasNone = search === '' && notes.data?.length === 0;

  return (
    <Screen
      top={
        <TabTop title={t('whiteboard.title')}>
          <IconButton
            icon={KeyRound}
            label={t('whiteboard.openShared')}
            onPress={() => navigation.navigate('SharedNote')}
          />
        </TabTop>
      }
      scrolls={false}
      footer={
        <UnlessTyping>
          <Button
            icon={Plus}
            label={t('whiteboard.new')}
            onPress={() => navigation.navigate('Board', { noteId: newId() })}
          />
        </UnlessTyping>
      }
    >
      {!hasNone && <SearchBox label={t('whiteboard.search')} value={search} onChange={setSearch} />}
      {notes.data ? (
        <List
          items={notes.data}
          keyOf={({ id }) => id}
          renderItem={(note) => <NoteRow {...note} />}
          empty={
            hasNone ? (
              <EmptyState title={t('whiteboard.empty')} detail={t('whiteboard.emptyDetail')} />
            ) : (
              <EmptyState title={t('whiteboard.noMatch')} />
            )
          }
        />
      ) : (
        <Loading query={notes} />
      )}
    </Screen>
  );
}

function NoteRow({ id: noteId, title, shareCode, drawnAt }: ListedNote): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useReadInSight(readItems, noteId, SHAPES_IN_A_THUMBNAIL).data;
  const facts = [t('common.date', { at: drawnAt }), shareCode && t('whiteboard.isShared')];

  return (
    <Row gap="none">
      <Fill>
        <ListRow
          start={<BoardPicture items={items ?? []} width={88} height={72} />}
          title={title}
          detail={facts.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Board', { noteId })}
        />
      </Fill>
      <IconButton
        icon={EllipsisVertical}
        label={t('whiteboard.actionsFor', { title })}
        onPress={() => navigation.navigate('NoteActions', { noteId })}
      />
    </Row>
  );
}
