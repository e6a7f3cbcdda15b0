import { INKS } from '@clicker/core/rows/note';
import { withChanged } from '@clicker/core/whiteboard/edits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Eraser, Hand, MousePointer2, Pen, Pencil, Plus, Trash } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { radius, space, touchHeight } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';
import { type Board, type BoardState, PEN_WIDTHS, selectionOf } from './board';
import { INK_COLORS } from './canvas/inks';

const TOOLS = [
  { tool: 'pen', icon: Pen },
  { tool: 'eraser', icon: Eraser },
  { tool: 'select', icon: MousePointer2 },
  { tool: 'hand', icon: Hand },
] as const;

const NEXT_WIDTH = { thin: 'medium', medium: 'thick', thick: 'thin' } as const;

interface Props {
  board: Board;
  onAdd: () => void;
  onEditText: () => void;
}

export function Toolbar({ board, onAdd, onEditText }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const chosen = useStore(board.state, ({ tool }) => tool);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const row = [styles.row, isLandscape && styles.half];

  return (
    <View style={[styles.toolbar, isLandscape && styles.sideBySide]}>
      <View style={row}>
        <ToolOptions board={board} onEditText={onEditText} />
      </View>
      <View style={row}>
        {TOOLS.map(({ tool, icon }) => (
          <Touchable
            key={tool}
            role="radio"
            on={tool === chosen}
            label={t(`whiteboard.tools.${tool}`)}
            onPress={() => board.takeTool(tool)}
            style={[
              styles.tool,
              { backgroundColor: tool === chosen ? colors.tint : colors.raised },
            ]}
          >
            <Icon shape={icon} color={tool === chosen ? 'onTint' : 'quietText'} />
          </Touchable>
        ))}
        <Touchable
          label={t('whiteboard.add')}
          onPress={onAdd}
          style={[styles.tool, { backgroundColor: colors.accent }]}
        >
          <Icon shape={Plus} color="onAccent" />
        </Touchable>
      </View>
    </View>
  );
}

function ToolOptions({ board, onEditText }: Omit<Props, 'onAdd'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const state = useStore(board.state);
  const { tool, width, items, selectedIds } = state;
  const selection = selectionOf(state);

  if (tool !== 'pen' && selection.length === 0) {
    return (
      <Text variant="caption" color="quietText" centered>
        {t(`whiteboard.hints.${tool}`)}
      </Text>
    );
  }

  function takeInk(ink: BoardState['ink']): void {
    board.state.setState({ ink });
    if (selection.length > 0)
      board.commit(withChanged(items, selectedIds, (shape) => ({ ...shape, ink })));
  }

  const isOneText = selection.length === 1 && selection[0]?.shape.kind === 'text';
  return (
    <View style={styles.options}>
      {INKS.map((ink) => (
        <Touchable
          key={ink}
          role="radio"
          on={ink === state.ink}
          label={t(`whiteboard.inks.${ink}`)}
          onPress={() => takeInk(ink)}
          style={styles.option}
        >
          <View
            style={[styles.ring, { borderColor: ink === state.ink ? colors.text : colors.ground }]}
          >
            <View style={[styles.swatch, { backgroundColor: colors[INK_COLORS[ink]] }]} />
          </View>
        </Touchable>
      ))}
      {tool === 'pen' && (
        <Touchable
          label={t(`whiteboard.widths.${width}`)}
          onPress={() => board.state.setState({ width: NEXT_WIDTH[width] })}
          style={styles.option}
        >
          <View
            style={[
              styles.sample,
              { height: PEN_WIDTHS[width], backgroundColor: colors[INK_COLORS[state.ink]] },
            ]}
          />
        </Touchable>
      )}
      {isOneText && (
        <IconButton icon={Pencil} label={t('whiteboard.editText')} onPress={onEditText} />
      )}
      {selection.length > 0 && (
        <IconButton
          icon={Trash}
          label={t('whiteboard.removeSelected')}
          onPress={() => board.commit(items.filter(({ id }) => !selectedIds.has(id)))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: space.tiny },
  sideBySide: { flexDirection: 'row', gap: space.page },
  half: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: touchHeight.least,
  },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  options: { flex: 1, flexDirection: 'row', justifyContent: 'space-around' },
  option: { minWidth: 44, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.pill },
  swatch: { width: 24, height: 24, borderRadius: radius.pill },
  sample: { width: 34, borderRadius: radius.pill },
});
