import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { ErrorState, LoadingState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useAppSelector } from '../../store/hooks';
import { meApi, selectMe } from '../../store/session/me';
import { useOfferQuery } from '../../store/ocean/premium';
import { failureOf } from '../../store/server';
import { Pitch } from './pitch';
import { PlanCard } from './plan-card';
import { PurchaseButtons } from './purchase-buttons';

export function PremiumScreen({ navigation, route }: ScreenProps<'Premium'>): ReactElement {
  const { t } = useTranslation('premium');
  const config = meApi.useConfigQuery();
  const isForAll = useAppSelector((state) => Boolean(selectMe(state)?.premiumForAllUntil));
  const mode = config.data?.mode;
  const offer = useOfferQuery(mode ?? skipToken, { refetchOnMountOrArgChange: true });

  const header = <TopBar title={t('title')} onBack={navigation.goBack} />;
  if (!mode || !offer.data) {
    const { error, refetch } = mode ? offer : config;
    const failure = failureOf(error);
    return (
      <Screen header={header}>
        {failure ? (
          <ErrorState failure={failure} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const { products, subscription } = offer.data;
  const isPremium = isForAll || (subscription !== null && subscription.state !== 'expired');
  const isRunning = isForAll || subscription?.state === 'active';
  const isOnSale = products.length > 0;

  return (
    <Screen
      header={header}
      footer={
        isOnSale && (
          <PurchaseButtons
            mode={mode}
            offer={offer.data}
            isRunning={isRunning}
            isStale={offer.isFetching}
            onDone={navigation.goBack}
          />
        )
      }
    >
      <Pitch isPremium={isPremium} subscription={subscription} reason={route.params?.reason} />
      {(isOnSale || isPremium) && <PlanCard />}
      {!isOnSale && !isRunning && <Notice message={t('notOnSale')} />}
      {mode === 'local' && !isRunning && <Notice message={t('localPurchase')} />}
    </Screen>
  );
}
