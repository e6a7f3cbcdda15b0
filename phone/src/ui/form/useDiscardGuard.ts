import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../Confirm';

/**
 * Asks before Back, by button or by gesture, throws typed text away.
 * Returns a function to call after saving, which lets the screen close.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (saved.current) {
      leave();
      return;
    }
    confirm({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      onConfirm: leave,
    });
  });

  return () => {
    saved.current = true;
  };
}
