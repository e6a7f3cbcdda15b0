import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { ArrowLeft, X } from './icons';
import { Overlay } from './Overlay';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface Props {
  title: string;
  onClose: () => void;
  /** On a later page, where it takes the place of closing. */
  onBack?: () => void;
  children: ReactNode;
  /** For content that is not a `List`. */
  scrolls?: boolean;
}

/** Covers the screen with something to pick from or to read. The screen below keeps its state. */
export function Picker({ title, onClose, onBack, children, scrolls = false }: Props): ReactNode {
  const { t } = useTranslation();
  const start = onBack ? (
    <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
  ) : (
    <IconButton icon={X} label={t('common.close')} onPress={onClose} />
  );
  return (
    <Overlay onClose={onBack ?? onClose}>
      <SafeAreaProvider>
        <Screen top={<TopBar title={title} start={start} />} scrolls={scrolls}>
          {children}
        </Screen>
      </SafeAreaProvider>
    </Overlay>
  );
}
