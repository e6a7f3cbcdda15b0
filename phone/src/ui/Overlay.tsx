import { createContext, type ReactNode, use } from 'react';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { Direction, DirectionContext } from './Direction';
import { RevealContext } from './Scroller';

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
        <RevealContext value={null}>{children}</RevealContext>
      </Direction>
    </Modal>
  );
}
