import { type Item, MAX_SHAPES, type Shape } from '@clicker/core/rows/note';
import type { ShownQuestion } from '@clicker/core/rows/question';
import { redone, undone } from '@clicker/core/whiteboard/history';
import { questionShape, sketchShapes } from '@clicker/core/whiteboard/new-shapes';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDevice } from '../../device/useDevice';
import { useKeepAwake } from '../../device/useKeepAwake';
import { useAppNavigation } from '../../navigation/routes';
import { useRead } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { IconButton } from '../../ui/IconButton';
import { CircleAlert, Maximize, Redo2, Share2, Undo2 } from '../../ui/icons';
import { Grow, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { BackBar } from '../../ui/TopBar';
import { useAiJob } from '../ai/useAiJob';
import { AddPicker } from './adding/AddPicker';
import { EditTextPicker } from './adding/EditTextPicker';
import { Board } from './board';
import { Canvas } from './canvas/Canvas';
import { readNote } from './notes';
import { Toolbar } from './Toolbar';
import { useAutosave } from './useAutosave';

interface Props {
  noteId: string;
  stored: Item[];
  /** The question that was last picked in the bank. */
  fromBank: ShownQuestion | undefined;
}

export function BoardEditor({ noteId, stored, fromBank }: Props): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useAppNavigation();
  const [board] = useState(() => new Board(device, stored, 'pen'));
  const { items, ink, isFull } = useStore(board.state);
  const note = useRead(readNote, noteId).data;
  const { isUnsaved, saveNow } = useAutosave(board, noteId);
  const ai = useAiJob('sketchShapes');
  const [open, setOpen] = useState<'add' | 'editText' | null>(null);
  const [typed, setTyped] = useState('');
  const [prompt, setPrompt] = useState<string>();
  const sketch = ai.job?.result ? board.centred(sketchShapes(ai.job.result)) : undefined;

  useDiscardGuard(isUnsaved || typed.trim() !== '');
  useKeepAwake();
  useEffect(() => {
    if (fromBank) board.insert(board.centred([questionShape(fromBank)]));
  }, [board, fromBank]);

  function add(shape: Shape): void {
    setOpen(null);
    const isAdded = board.insert(board.centred([shape]));
    if (isAdded && shape.kind === 'text') setTyped('');
    if (shape.kind === 'solid') board.takeTool('hand');
  }

  function openBank(): void {
    setOpen(null);
    navigation.navigate('Bank', { use: { noteId } });
  }

  function dropSketch(): void {
    setOpen(null);
    setPrompt(undefined);
    ai.drop();
  }

  async function openActions(): Promise<void> {
    if (await saveNow()) navigation.navigate('NoteActions', { noteId });
  }

  return (
    <Screen
      wide
      scrolls={false}
      top={
        <BackBar title={note?.title ?? t('whiteboard.new')}>
          <IconButton icon={Undo2} label={t('common.undo')} onPress={() => board.travel(undone)} />
          <IconButton
            icon={Redo2}
            label={t('whiteboard.redo')}
            onPress={() => board.travel(redone)}
          />
          <IconButton
            icon={Maximize}
            label={t('whiteboard.showAll')}
            onPress={() => board.showAll()}
          />
          {items.length > 0 && (
            <IconButton
              icon={Share2}
              label={t('whiteboard.actions')}
              onPress={() => void openActions()}
            />
          )}
        </BackBar>
      }
      footer={
        sketch ? (
          <Row wraps>
            <Grow>
              <Button kind="tonal" label={t('form.discard.confirm')} onPress={dropSketch} />
            </Grow>
            <Grow>
              <Button
                label={t('whiteboard.keepSketch')}
                onPress={() => board.insert(sketch) && dropSketch()}
              />
            </Grow>
          </Row>
        ) : (
          <Toolbar
            board={board}
            onAdd={() => setOpen('add')}
            onEditText={() => setOpen('editText')}
          />
        )
      }
    >
      <Canvas board={board} draft={sketch} />
      {isFull && (
        <Banner icon={CircleAlert} message={t('whiteboard.full', { limit: MAX_SHAPES })} />
      )}
      {isUnsaved && (
        <Banner icon={CircleAlert} message={t('whiteboard.unsaved')}>
          <Button kind="plain" label={t('common.tryAgain')} onPress={() => void saveNow()} />
        </Banner>
      )}
      {open === 'add' && !sketch && (
        <AddPicker
          ink={ink}
          ai={ai}
          typed={typed}
          onType={setTyped}
          prompt={prompt ?? ai.job?.input.prompt ?? ''}
          onPrompt={setPrompt}
          onAdd={add}
          onOpenBank={openBank}
          onClose={() => setOpen(null)}
        />
      )}
      {open === 'editText' && <EditTextPicker board={board} onClose={() => setOpen(null)} />}
    </Screen>
  );
}
