import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session/me';
import { selectPremiumOnSale } from '../../store/ocean/premium';

/** Whether buying Premium would lift this member's limits. */
export function usePremiumHelps(): boolean {
  return useAppSelector((state) => selectPremiumOnSale(state) && !selectMe(state)?.isPremium);
}
