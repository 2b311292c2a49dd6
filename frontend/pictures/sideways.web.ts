/** A browser's shot is its preview, and a webcam's is always wide. */
export const isSideways = (): boolean => false;
