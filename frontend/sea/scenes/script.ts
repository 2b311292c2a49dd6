import { BOTTLE } from '../bottle-art';
import type { Point, Size } from '../seascape';
import { mix, sample, type Curve, type Pose, type Step, type Track } from '../track';

export type Frame = Point & Size;

/**
 * A scene as data: where each prop is at each moment. The bottle and the roll are placed by their
 * centres, in the window's coordinates. The cork and the scroll move within the bottle.
 */
export interface Script {
  duration: number;
  /** Where the open paper lies. */
  frame: Frame;
  /** `y` is how much of the paper's height is rolled up, as a negative number. */
  paper: Track;
  /** The paper as a tube, outside the bottle. */
  roll: Track;
  bottle: Track;
  scroll: Track;
  cork: Track;

  splash?: Point & { at: number; scale: number };
  pop?: Point & { at: number; scale: number };
}

export const ROLL_THICKNESS = 26;

export const SETTLE: Curve = [0.16, 1, 0.3, 1];
export const GLIDE: Curve = [0.45, 0, 0.2, 1];
export const SPRING: Curve = [0.3, 1.5, 0.6, 1];

const NECK_FIT = 0.62;

/** The scroll, rolled tight enough for the neck and held just above the mouth. */
export const SCROLL_AT_MOUTH = {
  y: BOTTLE.mouth - BOTTLE.scrollTop - BOTTLE.scrollLength,
  scaleX: NECK_FIT,
};

/** The pose in which the roll covers that same scroll, so that one can stand in for the other. */
export function rollAtMouth(frame: Frame, bottle: Point, scale: number): Partial<Pose> {
  return {
    x: bottle.x,
    y: bottle.y + (BOTTLE.mouth - BOTTLE.scrollLength / 2 - BOTTLE.height / 2) * scale,
    turn: 90,
    scaleX: (BOTTLE.scrollLength * scale) / frame.width,
    scaleY: NECK_FIT * scale,
  };
}

export function rollOnPaper(frame: Frame, edge: 'top' | 'bottom'): Partial<Pose> {
  return {
    x: frame.x + frame.width / 2,
    y: edge === 'top' ? frame.y : frame.y + frame.height,
    turn: 0,
    scaleX: 1,
    scaleY: 1,
  };
}

/** Appears or vanishes from one frame to the next. */
export function cut(at: number, opacity: 0 | 1): Step[] {
  return [{ at }, { at: at + 1, opacity }];
}

type Flying = Pick<Pose, 'x' | 'y' | 'turn' | 'scale'>;

/** A free fall from one pose to another, `lift` above the straight line at its middle. */
export function arc(start: number, end: number, from: Flying, to: Flying, lift: number): Step[] {
  return sample(start, end, (progress) => ({
    x: mix(from.x, to.x, progress),
    y: mix(from.y, to.y, progress) - 4 * lift * progress * (1 - progress),
    turn: mix(from.turn, to.turn, progress),
    // What flies away shrinks fast at first, then slowly.
    scale: 1 / mix(1 / from.scale, 1 / to.scale, progress),
  }));
}
