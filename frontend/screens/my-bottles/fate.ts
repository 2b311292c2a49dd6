import type { OwnBottle } from '@bottle/protocol/ocean';

/** A bottle's state, told apart as finely as its author would. */
export type Fate = OwnBottle['state'] | 'anchored' | 'again' | 'talking';

export function fateOf({ state, anchored, openings }: OwnBottle): Fate {
  if (anchored) return 'anchored';
  if (state === 'drifting' && openings.length > 0) return 'again';
  return state === 'opened' && openings.some(({ closedAt }) => !closedAt) ? 'talking' : state;
}
