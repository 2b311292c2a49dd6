/** Eight-bit RGB, row by row. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface Face {
  /** Degrees. Negative is the subject's own left in an unmirrored picture. */
  yaw: number;
  /** Years: the mean of both age models. */
  age: number;
  embedding: number[];
}

export interface Measurement {
  /** The luma, 0 to 255, that the brightest twentieth of the picture reaches. */
  light: number;
  /** Largest first, leaving out passers-by in the background. */
  faces: Face[];
}

export interface PhotoMeasurement extends Measurement {
  /** From 0 to 1. */
  nudity: number;
}

export type ModelTask = { kind: 'frames'; frames: Pixels[] } | { kind: 'photo'; photo: Pixels };

export interface ModelResults {
  frames: Measurement[];
  photo: PhotoMeasurement;
}
