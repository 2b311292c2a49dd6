export interface SeaColours {
  /** From the top of the window down to the horizon. */
  sky: readonly [string, string, string];
  /** From the horizon to the shore. */
  waves: readonly [string, string, string, string];
  /** The light that catches a crest. */
  foam: string;
  /** The sun or the moon, and its trail on the water. */
  light: string;
  cloud: string;
  island: string;
}

export const DAY_SEA: SeaColours = {
  sky: ['#bfdeff', '#e4f0ff', '#ffe8d4'],
  waves: ['#86b9ff', '#4b94ff', '#1f72ff', '#0057ff'],
  foam: 'rgba(255, 255, 255, 0.34)',
  light: '#ffcd82',
  cloud: 'rgba(255, 255, 255, 0.85)',
  island: '#b4c4ee',
};

export const NIGHT_SEA: SeaColours = {
  sky: ['#080e2b', '#171f57', '#35388a'],
  waves: ['#2e429c', '#1f3285', '#152468', '#0c1848'],
  foam: 'rgba(160, 184, 255, 0.2)',
  light: '#fff6df',
  cloud: 'rgba(140, 156, 235, 0.13)',
  island: '#1b2363',
};

/** Welcome is the brand's own blue, by day and by night. Its white text crosses every wave. */
export const WELCOME_SEA: SeaColours = {
  ...DAY_SEA,
  sky: ['#0057ff', '#0057ff', '#0057ff'],
  waves: ['#1c69ff', '#0f5cf5', '#0650e6', '#0043cc'],
  foam: 'rgba(255, 255, 255, 0.16)',
};

/** Dims the sea behind a sheet like dusk, where black would turn it grey. */
export const SEA_SHADE = '#001a66';

export const BOTTLE_COLOURS = {
  glass: '#8fe0d8',
  glassShade: '#5fc7c4',
  rim: '#e9fffb',
  cork: '#d29455',
  corkShade: '#b3743a',
  paper: '#fff6df',
  paperShade: '#ecd9a8',
  ribbon: '#f2566c',
  spray: '#ffffff',
} as const;
