import type { OwnBottle } from '@bottle/protocol/ocean';

export const TEXT = 'I missed my train and watched the lake for an hour instead.';

export const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

export const anOwnBottle = (changes: Partial<OwnBottle> = {}): OwnBottle => ({
  id: 'bottle-1',
  clientId: 'client-1',
  text: TEXT,
  state: 'drifting',
  anchored: false,
  timesFound: 0,
  createdAt: '2027-01-06T12:00:00.000Z',
  expiresAt: inMinutes(23 * 24 * 60),
  ...changes,
});

export const CALM_SEA = { 'GET /ocean': { bottles: 'few' }, 'GET /bottles/mine': { bottles: [] } };
