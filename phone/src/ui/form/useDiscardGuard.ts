import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../Confirm';

/** Both are for after saving. */
interface Guard {
  /** Goes back without asking. */
  close: () => void;
  /** Lets the caller go somewhere else without asking. */
  allowLeaving: () => void;
}

/** Asks before Back, by button or by gesture, throws typed text away. */
export function useDiscardGuard(hasChanges: boolean): Guard {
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

  function allowLeaving(): void {
    saved.current = true;
  }

  function close(): void {
    allowLeaving();
    navigation.goBack();
  }

  return { close, allowLeaving };
}
