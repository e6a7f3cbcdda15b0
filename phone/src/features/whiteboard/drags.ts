import { type Item, MAX_STROKE_POINTS, type Stroke } from '@clicker/core/rows/note';
import { boundsOfAll } from '@clicker/core/whiteboard/bounds';
import type { Camera } from '@clicker/core/whiteboard/camera';
import { itemAt, itemsIn, rubbedOut, withChanged } from '@clicker/core/whiteboard/edits';
import {
  type Box,
  boxAround,
  cornersOf,
  distance,
  enlarged,
  isIn,
  place,
  type Point,
  shifted,
  unplace,
} from '@clicker/core/whiteboard/geometry';
import { outlineOf } from '@clicker/core/whiteboard/outline';
import { type Board, NOTHING_SELECTED, PEN_WIDTHS, selectionOf, type Tool } from './board';

// In points on the screen.
const FINGER_REACH = 12;
const HANDLE_REACH = 26;
const SHORTEST_STEP = 2;
const TAP_SLOP = 6;
const SMALLEST_SELECTION = 24;
const POINTS_PER_RADIAN = 70;

/** What changes at every move of a finger. It is drawn without React. */
export interface Feedback {
  showStroke: (path: string) => void;
  showMarquee: (box: Box | null) => void;
  showCamera: (camera: Camera) => void;
}

/** One finger, from touching the screen to leaving it. Its points are on the screen. */
export interface Drag {
  move: (to: Point) => void;
  end: () => void;
}

type Begin = (board: Board, start: Point, feedback: Feedback) => Drag;

const draw: Begin = (board, start, { showStroke }) => {
  const { camera, ink, width: nib } = board.state.getState();
  const width = PEN_WIDTHS[nib];
  const [x, y] = unplace([0, 0], camera);
  const rounded = (point: Point): Point => [Math.round(point[0]), Math.round(point[1])];
  let last = rounded(start);
  let points = [last];
  showStroke(outlineOf({ points, width }));

  function end(): void {
    const stroke: Stroke = { kind: 'stroke', x, y, scale: 1 / camera.scale, ink, width, points };
    if (board.add([stroke]).length === 0) showStroke('');
  }

  function move(to: Point): void {
    if (distance(last, to) < SHORTEST_STEP) return;
    if (points.length === MAX_STROKE_POINTS) {
      end();
      points = [last];
    }
    last = rounded(to);
    points.push(last);
    showStroke(outlineOf({ points, width }));
  }

  return { move, end };
};

/** Rubbing takes only ink, so that a question can be wiped clean. A tap takes anything. */
const erase: Begin = (board, start) => {
  const { camera, items: before } = board.state.getState();
  const reach = FINGER_REACH / camera.scale;
  let items = before;
  let last = start;
  let isTap = true;

  return {
    move(to) {
      isTap &&= distance(start, to) < TAP_SLOP;
      items = rubbedOut(items, unplace(last, camera), unplace(to, camera), reach);
      last = to;
      if (items !== board.state.getState().items) board.state.setState({ items });
    },
    end() {
      const tapped = isTap && itemAt(before, unplace(start, camera), reach);
      board.commit(tapped ? items.filter((item) => item !== tapped) : items);
    },
  };
};

const select: Begin = (board, start, feedback) => {
  const state = board.state.getState();
  const { camera, items } = state;
  const point = unplace(start, camera);
  const box = boundsOfAll(selectionOf(state));
  if (box) {
    const isOnHandle = distance(start, handleOf(box, camera)) <= HANDLE_REACH;
    if (isOnHandle && !isIn(point, box)) return resize(board, start, box);
    if (isIn(point, box)) return moveSelection(board, start, feedback);
  }

  const touched = itemAt(items, point, FINGER_REACH / camera.scale);
  board.state.setState({ selectedIds: touched ? new Set([touched.id]) : NOTHING_SELECTED });
  return (touched ? moveSelection : lasso)(board, start, feedback);
};

/** Where on the screen a selection is resized from: just outside its last corner. */
export function handleOf(box: Box, camera: Camera): Point {
  const [x, y] = place(cornersOf(box)[1], camera);
  return [x + TAP_SLOP, y + TAP_SLOP];
}

const moveSelection: Begin = (board, start) => {
  const { camera, items, selectedIds } = board.state.getState();
  return previewing(board, start, (to) =>
    withChanged(items, selectedIds, (shape) =>
      shifted(shape, unplace(start, camera), unplace(to, camera)),
    ),
  );
};

function resize(board: Board, start: Point, box: Box): Drag {
  const { camera, items, selectedIds } = board.state.getState();
  const [anchor] = cornersOf(box);
  const sizeAt = (point: Point): number =>
    Math.max(distance(place(anchor, camera), point), SMALLEST_SELECTION);
  return previewing(board, start, (to) =>
    withChanged(items, selectedIds, (shape) => enlarged(shape, anchor, sizeAt(to) / sizeAt(start))),
  );
}

const lasso: Begin = (board, start, { showMarquee }) => {
  const { camera, items } = board.state.getState();
  let last = start;
  return {
    move(to) {
      last = to;
      showMarquee(boxAround([start, to]));
    },
    end() {
      const caught = itemsIn(items, boxAround([unplace(start, camera), unplace(last, camera)]));
      board.state.setState({ selectedIds: new Set(caught.map(({ id }) => id)) });
    },
  };
};

const turnOrPan: Begin = (board, start, feedback) => {
  const { camera, items } = board.state.getState();
  const solids = items.filter(({ shape }) => shape.kind === 'solid');
  const touched = itemAt(solids, unplace(start, camera), 0);
  if (touched?.shape.kind !== 'solid') return pan(board, start, feedback);

  const { id, shape } = touched;
  return previewing(board, start, ([x, y]) =>
    withChanged(items, new Set([id]), () => ({
      ...shape,
      yaw: shape.yaw + (x - start[0]) / POINTS_PER_RADIAN,
      pitch: shape.pitch + (y - start[1]) / POINTS_PER_RADIAN,
    })),
  );
};

const pan: Begin = (board, start, { showCamera }) => {
  const before = board.state.getState().camera;
  let camera = before;
  return {
    move(to) {
      camera = shifted(before, start, to);
      showCamera(camera);
    },
    end: () => board.state.setState({ camera }),
  };
};

/** A drag that is shown as it goes, and undone in one step. */
function previewing(board: Board, start: Point, itemsAt: (to: Point) => Item[]): Drag {
  let isTap = true;
  return {
    move(to) {
      isTap &&= distance(start, to) < TAP_SLOP;
      if (!isTap) board.state.setState({ items: itemsAt(to) });
    },
    end: () => board.commit(board.state.getState().items),
  };
}

export const DRAGS: Record<Tool, Begin> = { pen: draw, eraser: erase, select, hand: turnOrPan };
