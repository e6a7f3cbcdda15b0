import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../Confirm';

interface Options {
  /** Called as the screen closes, once its changes have been saved or given up. */
  onLeave?: () => void;
  /** For a later step of a screen. Back calls it, and the screen stays open. */
  stepBack?: () => void;
}

/** Both are for after saving. */
interface Guard {
  /** Goes back without asking. */
  close: () => void;
  /** Lets the caller go somewhere else without asking. */
  allowLeaving: () => void;
}

/** Asks before Back, by button or by gesture, throws typed text away. */
export function useDiscardGuard(hasChanges: boolean, { onLeave, stepBack }: Options = {}): Guard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);

  usePreventRemove(hasChanges || stepBack !== undefined, ({ data }) => {
    function leave(): void {
      onLeave?.();
      navigation.dispatch(data.action);
    }

    if (saved.current) leave();
    else if (hasChanges) confirmDiscard(stepBack ?? leave);
    else stepBack?.();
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

export function useConfirmDiscard(): (onConfirm: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (onConfirm) =>
    confirm({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      onConfirm,
    });
}
