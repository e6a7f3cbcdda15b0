import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { X } from './icons';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface Props {
  title: string;
  onClose: () => void;
  /** A `List` to pick from. */
  children: ReactNode;
}

/** Covers the screen with a list that is too long for `Chips`. The screen below keeps its state. */
export function Picker({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const close = <IconButton icon={X} label={t('common.close')} onPress={onClose} />;
  return (
    <Modal onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']}>
      <SafeAreaProvider>
        <Screen top={<TopBar title={title} start={close} />} scrolls={false}>
          {children}
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
