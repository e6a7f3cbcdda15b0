import { type Ink, type Item, MAX_SHAPES, type Shape } from '@clicker/core/rows/note';
import { boundsOf, boundsOfAll } from '@clicker/core/whiteboard/bounds';
import { type Camera, fitting } from '@clicker/core/whiteboard/camera';
import { boxAround, cornersOf, place, type Size, unplace } from '@clicker/core/whiteboard/geometry';
import { advanced, type History } from '@clicker/core/whiteboard/history';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../../device/device';

export const PEN_WIDTHS = { thin: 3, medium: 6, thick: 14 };

const REDRAW_EVERY_MS = 250;

export type Tool = 'pen' | 'eraser' | 'select' | 'hand';

type Items = readonly Item[];

export interface BoardState {
  history: History<Items>;
  /** What is shown. It runs ahead of the history while a finger is down. */
  items: Items;
  selectedIds: ReadonlySet<string>;
  tool: Tool;
  ink: Ink;
  width: keyof typeof PEN_WIDTHS;
  camera: Camera;
  /** Null until the canvas has been laid out. */
  screen: Size | null;
  /** The last thing added did not fit. */
  isFull: boolean;
}

export const NOTHING_SELECTED: ReadonlySet<string> = new Set();

/** An open whiteboard. It knows nothing of storage, or of React. */
export class Board {
  readonly state: StoreApi<BoardState>;

  private readonly device: Pick<Device, 'now' | 'newId'>;
  private redrawnAt = 0;

  constructor(device: Pick<Device, 'now' | 'newId'>, items: Items, tool: Tool) {
    this.device = device;
    this.state = createStore<BoardState>(() => ({
      history: { past: [], present: items, future: [] },
      items,
      selectedIds: NOTHING_SELECTED,
      tool,
      ink: 'black',
      width: 'thin',
      camera: { x: 0, y: 0, scale: 1 },
      screen: null,
      isFull: false,
    }));
  }

  layOut(screen: Size): void {
    const isNewOrTurned = this.state.getState().screen?.width !== screen.width;
    this.state.setState({ screen });
    if (isNewOrTurned) this.showAll();
  }

  showAll(): void {
    const { items, screen } = this.state.getState();
    if (screen) this.state.setState({ camera: fitting(boundsOfAll(items), screen) });
  }

  /** Only what was in sight slides under the fingers, so a long move redraws now and then. */
  catchUpWith(camera: Camera): void {
    const now = this.device.now();
    if (Math.abs(now - this.redrawnAt) < REDRAW_EVERY_MS) return;
    this.redrawnAt = now;
    this.state.setState({ camera });
  }

  takeTool(tool: Tool): void {
    this.state.setState({ tool, selectedIds: NOTHING_SELECTED });
  }

  travel(step: (history: History<Items>) => History<Items>): void {
    const history = step(this.state.getState().history);
    this.state.setState({ history, items: history.present, isFull: false });
  }

  /** Makes one step that can be undone. */
  commit(items: Items): void {
    this.travel((history) => advanced(history, items));
  }

  /** Gives what it added, which is nothing when the board is full. */
  add(shapes: Shape[]): Item[] {
    const { items } = this.state.getState();
    if (items.length + shapes.length > MAX_SHAPES) {
      this.state.setState({ isFull: true });
      return [];
    }
    const first = Math.max(this.device.now(), (items.at(-1)?.drawnAt ?? 0) + 1);
    const added = shapes.map((shape, index) => ({
      id: this.device.newId(),
      drawnAt: first + index,
      shape,
    }));
    this.commit([...items, ...added]);
    return added;
  }

  /** Adds shapes and selects them, ready to be moved. */
  insert(shapes: Shape[]): boolean {
    const added = this.add(shapes);
    this.state.setState({ tool: 'select', selectedIds: new Set(added.map(({ id }) => id)) });
    return added.length > 0;
  }

  /** The same shapes, placed in the middle of what is in sight. */
  centred(shapes: Shape[]): Shape[] {
    const { screen, camera } = this.state.getState();
    if (!screen) return shapes;
    const onScreen = fitting(
      boxAround(shapes.flatMap((shape) => cornersOf(boundsOf(shape)))),
      screen,
    );
    return shapes.map((shape) => {
      const [x, y] = unplace(place([shape.x, shape.y], onScreen), camera);
      return { ...shape, x, y, scale: (shape.scale * onScreen.scale) / camera.scale };
    });
  }
}

export function selectionOf({
  items,
  selectedIds,
}: Pick<BoardState, 'items' | 'selectedIds'>): Item[] {
  return items.filter(({ id }) => selectedIds.has(id));
}
