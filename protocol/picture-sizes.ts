/** The longer side, in pixels, that the app sends and the server keeps. */
export const FRAME_SIDE = 640;
export const PHOTO_SIDE = 1080;
