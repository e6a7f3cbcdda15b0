import {
  between,
  type Box,
  clamp,
  distance,
  enlarged,
  type Placement,
  type Point,
  shifted,
  type Size,
} from './geometry';

const LEAST_ZOOM = 0.05;
const MOST_ZOOM = 6;

/** Of the screen's shorter side. */
const MARGIN = 0.05;

/** Where the board lies on the screen. */
export type Camera = Placement;

/** Shows the whole of a box, and never larger than life. */
export function fitting(box: Box | null, screen: Size): Camera {
  if (!box) return { x: 0, y: 0, scale: 1 };
  const margins = 2 * MARGIN * Math.min(screen.width, screen.height);
  const scale = Math.min(
    1,
    (screen.width - margins) / box.width,
    (screen.height - margins) / box.height,
  );
  return {
    scale,
    x: screen.width / 2 - (box.x + box.width / 2) * scale,
    y: screen.height / 2 - (box.y + box.height / 2) * scale,
  };
}

/** The board follows two fingers as they spread and move. */
export function pinched(camera: Camera, from: [Point, Point], to: [Point, Point]): Camera {
  const spread = distance(...to) / distance(...from) || 1;
  const scale = clamp(camera.scale * spread, Math.min(LEAST_ZOOM, camera.scale), MOST_ZOOM);
  const middle = between(...from, 0.5);
  return shifted(enlarged(camera, middle, scale / camera.scale), middle, between(...to, 0.5));
}
