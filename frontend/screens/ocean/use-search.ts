import type { HeldBottle } from '@bottle/protocol/ocean';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { openPremium } from '../../routes/navigation-ref';
import { useAppDispatch, useAppSelector, useRequest } from '../../store/hooks';
import { selectMe } from '../../store/me';
import { noticeChanged } from '../../store/ocean';
import { findBottle, premiumReasonFor } from '../../store/ocean-requests';
import { selectIsConnected } from '../../store/session';

/** Finds a bottle. A hold that it didn't see begin, as after a restart, is shown once too. */
export function useSearch(mayInterrupt: boolean): { start: () => void; busy: boolean } {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { run, busy } = useRequest(findBottle);
  const isPremium = useAppSelector((state) => selectMe(state)?.isPremium ?? false);
  // The member that was saved for offline starts has turn 0, and its hold may be long over.
  const held = useAppSelector((state) => selectIsConnected(state) && selectMe(state)?.heldBottle);
  const lastShown = useRef<string>(undefined);

  const show = useCallback(
    (bottle: HeldBottle) => {
      lastShown.current = bottle.heldUntil;
      navigation.navigate('FoundBottle');
    },
    [navigation],
  );

  useEffect(() => {
    if (mayInterrupt && !busy && held && held.heldUntil !== lastShown.current) show(held);
  }, [mayInterrupt, busy, held, show]);

  async function start(): Promise<void> {
    const outcome = await run();
    if (outcome.ok) {
      if (outcome.value) show(outcome.value);
      return;
    }
    dispatch(noticeChanged(outcome.failure));
    const reason = premiumReasonFor(outcome.failure, isPremium);
    if (reason) openPremium(reason);
  }

  return { start: () => void start(), busy };
}
