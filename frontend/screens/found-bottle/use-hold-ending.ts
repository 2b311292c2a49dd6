import type { HeldBottle } from '@bottle/protocol/ocean';
import type { Failure } from '../../api/failure';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/me';
import { useHasPassed } from '../../store/ocean-time';

/** Why a bottle can no longer be opened. `busy`: the finder's own bottle was answered meanwhile. */
export type HoldEnding = 'lapsed' | 'gone' | 'busy';

const REFUSALS: Partial<Record<Failure['code'], HoldEnding>> = {
  hold_lapsed: 'lapsed',
  bottle_unavailable: 'gone',
  not_found: 'gone',
  conversation_active: 'busy',
};

export function useHoldEnding(bottle: HeldBottle, refusal: Failure | null): HoldEnding | null {
  const held = useAppSelector((state) => selectMe(state)?.heldBottle?.id === bottle.id);
  const talking = useAppSelector((state) => Boolean(selectMe(state)?.activeConversationId));
  const timeIsUp = useHasPassed(bottle.heldUntil);

  if (talking) return 'busy';
  const refused = refusal && REFUSALS[refusal.code];
  if (refused) return refused;
  if (timeIsUp) return 'lapsed';
  return held ? null : 'gone';
}
