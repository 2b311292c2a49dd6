import { FREE_PLAN } from '@bottle/protocol/limits';
import type { Subscription } from '@bottle/protocol/premium';
import { GRACE_DAYS } from '@bottle/protocol/products';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/text';
import { useWait } from '../../components/time-left';
import type { PremiumReason } from '../../routes/routes';
import { BottleArt } from '../../sea/bottle-art';
import { useAppSelector } from '../../store/hooks';
import { selectMe, selectQuota } from '../../store/session/me';
import { selectPremiumOnSale } from '../../store/ocean/premium';
import { SPACE } from '../../theme/measures';

/** On a shorter phone the bottle would push the plan out of sight. */
const ROOM_FOR_ART = 700;

/** When the Premium of local mode's sample members ends. */
const ENDLESS_YEAR = '9999';

const COUNTERS = {
  bottle_quota: 'bottlesLeft',
  pickup_quota: 'pickupsLeft',
  find_limit: 'findsLeft',
} as const;

interface PitchProps {
  isPremium: boolean;
  subscription: Subscription | null;
  reason?: PremiumReason;
}

/** The limit that opened the screen, or how the member's subscription stands. */
export function Pitch({ isPremium, subscription, reason }: PitchProps): ReactElement {
  const { t } = useTranslation('premium');
  const quota = useAppSelector(selectQuota);
  const forAllUntil = useAppSelector((state) => selectMe(state)?.premiumForAllUntil);
  const isOnSale = useAppSelector(selectPremiumOnSale);
  const { height } = useWindowDimensions();
  // The limit may have refilled since the screen opened.
  const limit = reason && quota?.[COUNTERS[reason]] === 0 ? reason : undefined;
  const kind = limit === 'bottle_quota' ? 'bottles' : 'pickups';

  function describePlan(): string {
    if (forAllUntil && subscription?.state !== 'active') {
      return t('state.forAll', { date: parseISO(forAllUntil) });
    }
    if (!subscription) return isOnSale ? t('promise') : t('freePlan', { ...FREE_PLAN });
    const { state, expiresAt, receipt } = subscription;
    if (!receipt) {
      if (expiresAt.startsWith(ENDLESS_YEAR)) return t('promise');
      // A gift ends as its last day does, with no grace.
      return t(isPremium ? 'state.given' : 'state.expired', {
        date: new Date(Date.parse(expiresAt) - 1),
      });
    }
    const date = addDays(expiresAt, state === 'active' ? 0 : GRACE_DAYS);
    return t(`state.${state}`, { date });
  }

  return (
    <View aria-live="polite" style={styles.pitch}>
      {height >= ROOM_FOR_ART && (
        <View style={styles.bottle}>
          <BottleArt height={88} />
        </View>
      )}
      <Text role="heading" variant="heading" centred>
        {t(isPremium ? 'owned' : `headline.${limit ?? (isOnSale ? 'offer' : 'free')}`)}
      </Text>
      <Text centred colour="hint">
        {limit && quota && !isPremium ? (
          <>
            <Refill kind={kind} at={quota[`${kind}RefillAt`]} />
            {isOnSale && ` ${t(`sooner.${kind}`)}`}
          </>
        ) : (
          describePlan()
        )}
      </Text>
    </View>
  );
}

function Refill({ kind, at }: { kind: 'bottles' | 'pickups'; at: string }): string {
  const { t } = useTranslation('premium');
  return t(`refill.${kind}`, { wait: useWait(at) });
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: SPACE.s, paddingBottom: SPACE.s },
  bottle: { transform: [{ rotate: '20deg' }] },
});
