import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mode } from '../../billing/billing';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Text } from '../../components/text';
import {
  useBuyPremiumMutation,
  useRestorePremiumMutation,
  type Offer,
} from '../../store/ocean/premium';
import { failureOf } from '../../store/server';

interface PurchaseButtonsProps {
  mode: Mode;
  offer: Offer;
  /** There is nothing to buy for now. */
  isRunning: boolean;
  /** The offer is being fetched again, as it is after a purchase. */
  isStale: boolean;
  onDone: () => void;
}

export function PurchaseButtons({
  mode,
  offer: { products, subscription },
  isRunning,
  isStale,
  onDone,
}: PurchaseButtonsProps): ReactElement {
  const { t } = useTranslation(['premium', 'common']);
  const [buy, buying] = useBuyPremiumMutation();
  const [restore, restoring] = useRestorePremiumMutation();
  const isBuying = buying.isLoading || (buying.isSuccess && isStale);
  const isRestoring = restoring.isLoading || (restoring.isSuccess && isStale);
  const hasPurchase = Boolean(subscription?.receipt) && subscription?.state !== 'expired';

  return (
    <>
      <ErrorText centred error={failureOf(buying.error ?? restoring.error)} />
      {restoring.isSuccess && !isStale && (
        <Text
          role="status"
          aria-live="polite"
          variant="small"
          centred
          colour={hasPurchase ? 'success' : 'hint'}
        >
          {t(hasPurchase ? 'restored' : 'nothingToRestore')}
        </Text>
      )}
      {isRunning ? (
        <Button label={t('common:continue')} onPress={onDone} />
      ) : (
        products.map(({ id, price }) => (
          <Button
            key={id}
            label={t('buy', { price })}
            busy={isBuying}
            disabled={isRestoring}
            onPress={() => {
              restoring.reset();
              void buy({ mode, productId: id });
            }}
          />
        ))
      )}
      <Button
        label={t('restore')}
        variant="outline"
        busy={isRestoring}
        disabled={isBuying}
        onPress={() => {
          buying.reset();
          void restore(mode);
        }}
      />
    </>
  );
}
