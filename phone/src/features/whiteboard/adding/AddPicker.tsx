import { type Ink, type Shape, SOLIDS } from '@clicker/core/rows/note';
import { questionShape, solidShape, textShape } from '@clicker/core/whiteboard/new-shapes';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/useDevice';
import {
  BookOpen,
  Box,
  ClipboardPaste,
  Cone,
  Cylinder,
  Globe,
  Library,
  Sparkles,
  Type,
} from '../../../ui/icons';
import { IconRow, ListHeading } from '../../../ui/ListRow';
import { Picker } from '../../../ui/Picker';
import type { AiJob } from '../../ai/useAiJob';
import { LibraryQuestions } from './LibraryQuestions';
import { SketchForm } from './SketchForm';
import { TextForm } from './TextForm';

const SOLID_ICONS = { cube: Box, cylinder: Cylinder, cone: Cone, sphere: Globe };

interface Props {
  ink: Ink;
  ai: AiJob<'sketchShapes'>;
  /** The board keeps this and the prompt, so that closing this loses no words. */
  typed: string;
  onType: (text: string) => void;
  prompt: string;
  onPrompt: (prompt: string) => void;
  onAdd: (shape: Shape) => void;
  onOpenBank: () => void;
  onClose: () => void;
}

/** One modal whose content changes, since iOS drops a modal that opens while another is closing. */
export function AddPicker({
  ink,
  ai,
  typed,
  onType,
  prompt,
  onPrompt,
  onAdd,
  onOpenBank,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const [page, setPage] = useState<'add' | 'text' | 'fromLibrary' | 'sketch'>('add');
  const [quizId, setQuizId] = useState<string | null>(null);
  const paste = useMutation({
    mutationFn: () => clipboard.read(),
    onSuccess(pasted) {
      if (pasted.trim() === '') return;
      onType(pasted);
      setPage('text');
    },
  });

  function stepBack(): void {
    if (quizId) setQuizId(null);
    else setPage('add');
  }

  return (
    <Picker
      title={t(`whiteboard.${page}`)}
      scrolls={page !== 'fromLibrary'}
      onClose={onClose}
      onBack={page === 'add' ? undefined : stepBack}
    >
      {page === 'text' && (
        <TextForm text={typed} onChange={onType} onDone={(text) => onAdd(textShape(text, ink))} />
      )}
      {page === 'fromLibrary' && (
        <LibraryQuestions
          quizId={quizId}
          onOpen={setQuizId}
          onPick={(question) => onAdd(questionShape(question))}
        />
      )}
      {page === 'sketch' && <SketchForm ai={ai} prompt={prompt} onChange={onPrompt} />}
      {page === 'add' && (
        <>
          <IconRow icon={Type} title={t('whiteboard.text')} onPress={() => setPage('text')} />
          <IconRow
            icon={Sparkles}
            title={t('whiteboard.sketch')}
            onPress={() => setPage('sketch')}
          />
          <ListHeading title={t('whiteboard.aQuestion')} />
          <IconRow
            icon={ClipboardPaste}
            title={t('whiteboard.paste')}
            detail={paste.isSuccess || paste.isError ? t('whiteboard.nothingCopied') : undefined}
            onPress={paste.mutate}
          />
          <IconRow
            icon={Library}
            title={t('whiteboard.fromLibrary')}
            onPress={() => setPage('fromLibrary')}
          />
          <IconRow icon={BookOpen} title={t('whiteboard.fromBank')} onPress={onOpenBank} />
          <ListHeading title={t('whiteboard.aSolid')} />
          {SOLIDS.map((solid) => (
            <IconRow
              key={solid}
              icon={SOLID_ICONS[solid]}
              title={t(`whiteboard.solids.${solid}`)}
              onPress={() => onAdd(solidShape(solid, ink))}
            />
          ))}
        </>
      )}
    </Picker>
  );
}
