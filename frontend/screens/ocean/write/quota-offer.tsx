import { PREMIUM_PLAN } from '@bottle/protocol/limits';
import type { Me } from '@bottle/protocol/me';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/button';
import { Text } from '../../../components/text';
import { useWait } from '../../../components/time-left';
import { BottleArt } from '../../../sea/bottle-art';
import { SPACE } from '../../../theme/measures';
import { themedStyles } from '../../../theme/theme';

interface QuotaOfferProps {
  me: Me;
  /** Null where Premium can't help. */
  onPremium: (() => void) | null;
  onDraft: () => void;
}

/** The sheet when the month's bottles are used up. */
export function QuotaOffer({ me, onPremium, onDraft }: QuotaOfferProps): ReactElement {
  const { t } = useTranslation('ocean');
  const styles = useStyles();
  const wait = useWait(me.quota.bottlesRefillAt);

  return (
    <ScrollView contentContainerStyle={styles.offer}>
      <View style={styles.message}>
        <View aria-hidden style={styles.badge}>
          <BottleArt height={76} parts={['glass', 'shine']} />
        </View>
        <Text bold centred>
          {t('spent.next', { wait })}
        </Text>
        {onPremium && (
          <Text centred colour="hint">
            {t('spent.offer', { bottles: PREMIUM_PLAN.bottlesPerMonth })}
          </Text>
        )}
      </View>
      {onPremium && <Button label={t('spent.premium')} onPress={onPremium} />}
      <Button label={t('spent.draft')} variant="outline" onPress={onDraft} />
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  offer: { flexGrow: 1, gap: SPACE.s },
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: SPACE.s },
  badge: {
    width: 96,
    height: 96,
    borderRadius: 48,
    marginBottom: SPACE.m,
    paddingBottom: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.brand,
    transform: [{ rotate: '24deg' }],
  },
}));
