export type SeaVariant = 'ocean' | 'welcome' | 'reading';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Swell {
  /** The mean height of the crest, from the top of the window. */
  level: number;
  amplitude: number;
  /** The distance after which the crest repeats. */
  length: number;
  /** The time that the crest takes to travel one `length`. */
  period: number;
  direction: 1 | -1;
  phase: number;
}

export interface Seascape extends Size {
  horizon: number;
  /** The top bar ends here, and neither the sun nor the moon rises behind its title. */
  barBottom: number;
  /** 1 on a common phone. The picture shrinks and grows with the window's height. */
  scale: number;
  /** Half the width across which the sun, the island and the bottles are spread. */
  spread: number;
  swells: readonly [Swell, Swell, Swell, Swell];
}

/** Where the member's own bottle floats, from -1 at the picture's left to 1 at its right. */
export const OWN_BOTTLE_ACROSS = -0.64;

/**
 * The horizon as a share of the window's height, raised where cards would cover a short window's
 * sea, and how far below it each swell runs.
 */
const VIEWS = {
  ocean: { sky: 0.52, raised: 94, below: [0, 44, 116, 186] },
  welcome: { sky: 0.5, raised: 0, below: [0, 44, 116, 186] },
  reading: { sky: 0.2, raised: 0, below: [0, 48, 170, 360] },
} as const;

/** Room under the top bar for the sun or the moon. */
const LEAST_SKY = 46;

/** Where the sun and the moon stand, as a share of the picture's half width. */
const LIGHT_ACROSS = 0.5;

/** Where everything in the picture goes, for a window of this size. */
export function seascapeOf(variant: SeaVariant, { width, height }: Size, barBottom = 0): Seascape {
  const scale = Math.min(1.2, Math.max(0.62, height / 844));
  const { sky, raised, below } = VIEWS[variant];
  const horizon = Math.round(Math.max(height * sky - raised, barBottom + LEAST_SKY * scale));

  // Nearer swells are taller, longer and faster, which is what reads as depth.
  const swell = (depth: 0 | 1 | 2 | 3, period: number): Swell => ({
    level: Math.round(horizon + below[depth] * scale),
    amplitude: (6 + depth * 2.6) * scale,
    length: Math.round((190 + depth * 75) * scale),
    period,
    direction: depth % 2 === 0 ? -1 : 1,
    phase: depth * 1.9,
  });

  return {
    width,
    height,
    horizon,
    barBottom,
    scale,
    spread: Math.min(width / 2, 520),
    swells: [swell(0, 19_000), swell(1, 15_000), swell(2, 12_000), swell(3, 11_000)],
  };
}

/** The disc of the sun or the moon. */
export function lightOf(scape: Seascape, night: boolean): Point & { radius: number } {
  const { width, horizon, barBottom, scale, spread } = scape;
  const radius = (night ? 23 : 44) * scale;
  // In a short window the moon hangs lower, clear of the counters.
  const y = horizon - (night ? 56 * scale : 10) * scale;
  return { x: width / 2 + LIGHT_ACROSS * spread, y: Math.max(y, barBottom + radius), radius };
}

/** How far the crest is below its mean level at `x`, before it has travelled. */
export function crestAt(swell: Swell, x: number): number {
  const angle = (x / swell.length) * 2 * Math.PI + swell.phase;
  // The second harmonic keeps the crest from looking like a textbook sine.
  return swell.amplitude * (0.92 * Math.sin(angle) + 0.14 * Math.sin(2 * angle + 1));
}
