export const MAX_PICTURE_BYTES = 200_000;

/** A photo is decoded whole before it is shrunk, at four bytes a pixel. */
export const MAX_MEGAPIXELS = 55;

/** The largest picture takes 32 seconds at 50 kbit/s, and may be sharing that link with rows. */
export const PICTURE_TIMEOUT_MS = 90_000;

/** On the server at one time. */
export const MAX_PICTURES_PER_TEACHER = 2000;

/** Ids in one request that asks which pictures the server has. */
export const MAX_PICTURES_PER_LOOKUP = 200;
