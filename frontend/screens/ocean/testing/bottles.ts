import type { EndedHold, HeldBottle, OwnBottle, Quota } from '@bottle/protocol/ocean';
import { aMember } from '../../../testing/test-app';

export const TEXT = 'I missed my train and watched the lake for an hour instead.';

export const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

export const anOwnBottle = (changes: Partial<OwnBottle> = {}): OwnBottle => ({
  id: 'bottle-1',
  clientId: 'client-1',
  text: TEXT,
  state: 'drifting',
  anchored: false,
  waitsFor: null,
  removedFor: null,
  help: false,
  spent: false,
  refundable: false,
  refunded: false,
  timesFound: 0,
  keptOut: false,
  openings: [],
  createdAt: '2027-01-06T12:00:00.000Z',
  expiresAt: inMinutes(23 * 24 * 60),
  ...changes,
});

export const aHeldBottle = (changes: Partial<HeldBottle> = {}): HeldBottle => ({
  id: 'found',
  text: TEXT,
  language: 'en',
  caution: false,
  foundAt: inMinutes(0),
  heldUntil: inMinutes(10),
  seenBefore: false,
  ...changes,
});

export const anEndedHold = (outcome: EndedHold['outcome']): EndedHold => ({
  bottleId: 'found',
  outcome,
  pickupBack: ['returned', 'expired', 'unavailable'].includes(outcome),
  skippedLanguage: null,
  foundAt: inMinutes(-1),
});

export const aQuota = (changes: Partial<Quota>): Quota => ({ ...aMember().quota, ...changes });

export const CALM_SEA = {
  'GET /ocean': { bottles: 'few', hasNew: true, onlySkipped: false },
  'GET /me/preferences': { language: 'en', mail: true, push: false, skippedLanguages: [] },
  'GET /bottles/mine': { bottles: [] },
};
