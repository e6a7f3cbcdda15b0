import { withChanged } from '@clicker/core/whiteboard/edits';
import { boardText } from '@clicker/core/rows/note';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { Picker } from '../../../ui/Picker';
import { type Board, selectionOf } from '../board';
import { TextForm } from './TextForm';

/** Edits the selected text. Closing keeps the edit, which Undo can take back. */
export function EditTextPicker({
  board,
  onClose,
}: {
  board: Board;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [before] = useState(() =>
    selectionOf(board.state.getState())
      .flatMap(({ shape }) => (shape.kind === 'text' ? shape.text : []))
      .join(),
  );
  const [typed, setTyped] = useState(before);

  function finish(): void {
    const { items, selectedIds } = board.state.getState();
    const { data: text } = boardText.safeParse(typed);
    // The form is already saying what is wrong with it.
    if (!text && typed.trim() !== '') return;
    if (text && text !== before)
      board.commit(withChanged(items, selectedIds, (shape) => ({ ...shape, text })));
    onClose();
  }

  return (
    <Picker title={t('whiteboard.editText')} scrolls onClose={finish}>
      <TextForm text={typed} onChange={setTyped} onDone={finish} />
      <Button kind="plain" label={t('drafts.discardConfirm')} onPress={onClose} />
    </Picker>
  );
}
