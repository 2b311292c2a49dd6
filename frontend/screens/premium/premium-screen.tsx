import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ErrorText } from '../../components/error-text';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { Text } from '../../components/text';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useAppSelector, useRequest } from '../../store/hooks';
import { selectIsLocal } from '../../store/me';
import { buyPremium, loadOffer, restorePremium, selectOffer } from '../../store/premium';
import { Pitch } from './pitch';
import { PlanCard } from './plan-card';

export function PremiumScreen({ navigation, route }: ScreenProps<'Premium'>): ReactElement {
  const { t } = useTranslation(['premium', 'common']);
  const offer = useAppSelector(selectOffer);
  const isLocal = useAppSelector(selectIsLocal);
  const { run: load, failure } = useRequest(loadOffer);
  const buying = useRequest(buyPremium);
  const restoring = useRequest(restorePremium);

  useEffect(() => void load(), [load]);

  const header = <TopBar title={t('title')} onBack={navigation.goBack} />;
  if (!offer) {
    return (
      <Screen header={header}>
        {failure ? <ErrorState failure={failure} onRetry={() => void load()} /> : <LoadingState />}
      </Screen>
    );
  }

  const { products, subscription } = offer;
  const isPremium = subscription !== null && subscription.state !== 'expired';
  const isRunning = subscription?.state === 'active';
  const isOnSale = products.length > 0;
  const restored = restoring.busy || restoring.failure ? undefined : restoring.value;
  const isRestored = Boolean(restored && restored.state !== 'expired');

  const footer = isOnSale && (
    <>
      <ErrorText centred error={buying.failure ?? restoring.failure} />
      {restored !== undefined && (isRestored || !buying.value) && (
        <Text role="status" variant="small" centred colour={isRestored ? 'success' : 'hint'}>
          {t(isRestored ? 'restored' : 'nothingToRestore')}
        </Text>
      )}
      {isRunning ? (
        <Button label={t('common:continue')} onPress={navigation.goBack} />
      ) : (
        products.map(({ id, price }) => (
          <Button
            key={id}
            label={t('buy', { price })}
            busy={buying.busy}
            disabled={restoring.busy}
            onPress={() => {
              restoring.clearFailure();
              void buying.run(id);
            }}
          />
        ))
      )}
      <Button
        label={t('restore')}
        variant="outline"
        busy={restoring.busy}
        disabled={buying.busy}
        onPress={() => {
          buying.clearFailure();
          void restoring.run();
        }}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Pitch isPremium={isPremium} subscription={subscription} reason={route.params?.reason} />
      {!isOnSale && <Notice message={t('notOnSale')} />}
      <PlanCard />
      {isLocal && !isRunning && <Notice message={t('localPurchase')} />}
    </Screen>
  );
}
