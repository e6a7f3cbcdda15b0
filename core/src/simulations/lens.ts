export interface LensImage {
  /** Positive on the far side of the lens, where the image is real. */
  distance: number;
  /** Negative when the image is upside down. */
  magnification: number;
}

/** For a thin lens, whose focal length is negative if it is concave. Null for an object at the focus. */
export function imageOf(objectDistance: number, focalLength: number): LensImage | null {
  if (objectDistance === focalLength) return null;
  const distance = (objectDistance * focalLength) / (objectDistance - focalLength);
  return { distance, magnification: -distance / objectDistance };
}
