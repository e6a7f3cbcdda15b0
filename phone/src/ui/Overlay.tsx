import { createContext, type ReactNode, use } from 'react';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { Direction, DirectionContext } from './Direction';
import { RevealContext } from './Scroller';
import { AS_SET, TextScaleContext } from './text-size';

/** True below something that covers the screens. A native modal would show through it. */
export const CoveredContext = createContext(false);

interface Props {
  onClose: () => void;
  transparent?: boolean;
  children: ReactNode;
}

export function Overlay({ onClose, transparent, children }: Props): ReactNode {
  const covered = use(CoveredContext);
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      visible={!covered}
      transparent={transparent}
      onRequestClose={onClose}
      // On iOS a modal ignores the orientation that its screen is held to.
      supportedOrientations={[width > height ? 'landscape' : 'portrait']}
    >
      <Direction direction={use(DirectionContext)} style={StyleSheet.absoluteFill}>
        {/* It may have been opened from a bar, or from inside something that scrolls. */}
        <TextScaleContext value={AS_SET}>
          <RevealContext value={null}>{children}</RevealContext>
        </TextScaleContext>
      </Direction>
    </Modal>
  );
}
