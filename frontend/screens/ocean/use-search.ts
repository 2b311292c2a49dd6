import type { HeldBottle } from '@bottle/protocol/ocean';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { openPremium } from '../../routes/navigation-ref';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { useFindBottleMutation } from '../../store/ocean/mutations';
import { failureOf } from '../../store/server';
import { usePremiumHelps } from './use-premium-helps';

/** Finds a bottle. A hold that it didn't see begin, as after a restart, is shown once too. */
export function useSearch(mayInterrupt: boolean): { start: () => void; busy: boolean } {
  const navigation = useNavigation();
  const [findBottle, { isLoading: busy }] = useFindBottleMutation();
  const premiumHelps = usePremiumHelps();
  // A hold in the copy saved on the device may be long over, so wait for the server.
  const held = useAppSelector((state) => state.ocean.answered && selectMe(state)?.heldBottle);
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
    const { data: bottle, error } = await findBottle();
    const code = failureOf(error)?.code;
    if (bottle) show(bottle);
    else if (premiumHelps && (code === 'pickup_quota' || code === 'find_limit')) openPremium(code);
  }

  return { start: () => void start(), busy };
}
