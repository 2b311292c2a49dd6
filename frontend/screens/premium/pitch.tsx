import type { Subscription } from '@bottle/protocol/premium';
import { GRACE_DAYS } from '@bottle/protocol/products';
import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import type { PremiumReason } from '../../navigation/routes';
import { BottleArt } from '../../sea/bottle-art';
import { useAppSelector, useServerClock } from '../../store/hooks';
import { selectQuota } from '../../store/quotas';
import { SPACE } from '../../theme/measures';

const HOUR_MS = 3_600_000;

interface PitchProps {
  isPremium: boolean;
  subscription: Subscription | null;
  reason?: PremiumReason;
}

/** Why the screen opened, or how the member's subscription stands. */
export function Pitch({ isPremium, subscription, reason }: PitchProps): ReactElement {
  const { t } = useTranslation('premium');
  const quota = useAppSelector(selectQuota);
  const clock = useServerClock();

  function describeRefill(): string | null {
    if (isPremium || !reason || !quota) return null;
    const kind = reason === 'bottle_quota' ? 'bottles' : 'pickups';
    const hours = Math.ceil((Date.parse(quota[`${kind}RefillAt`]) - +clock.now()) / HOUR_MS);
    const wait =
      hours > 24
        ? t('inDays', { count: Math.ceil(hours / 24) })
        : t('inHours', { count: Math.max(1, hours) });
    return t(`refill.${kind}`, { wait });
  }

  function describeSubscription(): string | null {
    if (!subscription?.receipt) return null;
    const { state, expiresAt } = subscription;
    const date = addDays(expiresAt, state === 'active' ? 0 : GRACE_DAYS);
    return t(`state.${state}`, { date });
  }

  return (
    <View aria-live="polite" style={styles.pitch}>
      <View style={styles.bottle}>
        <BottleArt height={88} />
      </View>
      <Text role="heading" variant="heading" centred>
        {t(isPremium ? 'owned' : `headline.${reason ?? 'offer'}`)}
      </Text>
      <Text centred colour="hint">
        {describeRefill() ?? describeSubscription() ?? t('promise')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: SPACE.s, paddingBottom: SPACE.s },
  bottle: { transform: [{ rotate: '20deg' }] },
});
