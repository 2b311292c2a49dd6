import type { HeldBottle } from '@bottle/protocol/ocean';
import { useHasPassed } from '../../components/time-left';
import { useAppSelector } from '../../store/hooks';
import { selectMe, selectMeFailure } from '../../store/session/me';
import { endingOf, type HoldEnding } from './hold-ending';

/** `over` leaves nothing to tell: the bottle was reported, or another device has moved on. */
type HoldOutcome = HoldEnding | 'held' | 'opened' | 'over';

export function useHoldOutcome(bottle: HeldBottle): HoldOutcome {
  const timeIsUp = useHasPassed(bottle.heldUntil);

  return useAppSelector((state) => {
    const me = selectMe(state);
    // An answer with no hold, running or ended, was read just as the hold changed. Another follows.
    const latestId = me?.heldBottle?.id ?? me?.endedHold?.bottleId ?? bottle.id;
    if (!me || latestId !== bottle.id) return 'over';
    if (!me.endedHold) return timeIsUp && selectMeFailure(state) ? 'timeUp' : 'held';
    return me.endedHold.outcome === 'opened' ? 'opened' : (endingOf(me) ?? 'over');
  });
}
