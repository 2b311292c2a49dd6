/** The two control points of a cubic Bézier curve. */
export type Curve = readonly [x1: number, y1: number, x2: number, y2: number];

type Ease = 'linear' | 'ease-in' | 'ease-out' | 'ease-in-out' | Curve;

/** All that a layer may change as it moves. None of it costs a layout or a repaint. */
export interface Pose {
  x: number;
  y: number;
  /** Degrees, clockwise. */
  turn: number;
  scale: number;
  /** Stretch along the layer's own axes, on top of `scale`. */
  scaleX: number;
  scaleY: number;
  opacity: number;
}

/** What has changed by `at` milliseconds. `ease` shapes the way there. */
export interface Step extends Partial<Pose> {
  at: number;
  ease?: Ease;
}

/** Steps in time order. The first pose holds from time zero, and the last one to the end. */
export type Track = readonly Step[];

const AT_REST: Pose = { x: 0, y: 0, turn: 0, scale: 1, scaleX: 1, scaleY: 1, opacity: 1 };

export function durationOf(track: Track): number {
  return track.at(-1)?.at ?? 0;
}

/** Spells out every step's whole pose, carrying forward whatever the step leaves unsaid. */
export function posesOf(track: Track): (Pose & Step)[] {
  let pose = AT_REST;
  return track.map(({ at, ease, ...change }) => {
    pose = { ...pose, ...change };
    return { ...pose, at, ease };
  });
}

/** A pose at a share of the track's length. Its `ease` shapes the stretch that follows it. */
type Keyframe = Omit<Pose, 'scale'> & { offset: number; ease: Ease };

export function keyframesOf(track: Track): Keyframe[] {
  const duration = durationOf(track);
  const poses = posesOf(track[0]?.at === 0 ? track : [{ ...track[0], at: 0 }, ...track]);

  return poses.map((pose, index) => ({
    offset: pose.at / duration,
    ease: poses[index + 1]?.ease ?? 'linear',
    opacity: pose.opacity,
    x: round(pose.x),
    y: round(pose.y),
    turn: round(pose.turn),
    scaleX: round(pose.scale * pose.scaleX),
    scaleY: round(pose.scale * pose.scaleY),
  }));
}

/** Follows a curve in short straight steps. `progress` runs from 0 to 1. */
export function sample(
  from: number,
  to: number,
  poseAt: (progress: number) => Partial<Pose>,
  steps = 16,
): Step[] {
  return Array.from({ length: steps + 1 }, (_, index) => ({
    at: mix(from, to, index / steps),
    ...poseAt(index / steps),
  }));
}

/** Out to a pose and back again, for loops. */
export function sway(duration: number, from: Partial<Pose>, to: Partial<Pose>): Track {
  return [
    { at: 0, ...from },
    { at: duration / 2, ...to, ease: 'ease-in-out' },
    { at: duration, ...from, ease: 'ease-in-out' },
  ];
}

export function mix(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

function round(value: number): number {
  return Math.round(value * 1000) / 1000;
}
