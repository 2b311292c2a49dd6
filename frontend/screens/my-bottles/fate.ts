import type { OwnBottle } from '@bottle/protocol/ocean';

/** A bottle's state, told apart as finely as its author would. */
export type Fate = OwnBottle['state'] | 'review' | 'anchored' | 'again' | 'talking' | 'moderated';

export function fateOf({ state, anchored, waitsFor, removedFor, openings }: OwnBottle): Fate {
  if (removedFor) return 'moderated';
  if (anchored) return waitsFor === 'review' ? 'review' : 'anchored';
  if (state === 'drifting' && openings.length > 0) return 'again';
  return state === 'opened' && openings.some(({ closedAt }) => !closedAt) ? 'talking' : state;
}
