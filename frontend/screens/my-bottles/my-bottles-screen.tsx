import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useInView } from '../../sea/use-in-view';
import { useReadOwnBottlesMutation } from '../../store/ocean/mutations';
import { useOwnBottlesQuery } from '../../store/ocean/queries';
import { failureOf } from '../../store/server';
import { BottleCard } from './bottle-card';
import { ReportLastFind } from './report-last-find';
import { TakeBackWindow } from './take-back-window';

export function MyBottlesScreen({ navigation }: ScreenProps<'MyBottles'>): ReactElement {
  const { t } = useTranslation('ocean');
  const inView = useInView();
  const { data, error, refetch } = useOwnBottlesQuery();
  const [markRead] = useReadOwnBottlesMutation();
  const [chosenId, setChosenId] = useState<string | null>(null);

  const bottles = data?.bottles;
  const failure = failureOf(error);
  const expired = bottles?.filter(({ state }) => state === 'expired').length;
  const takingBack = bottles?.find(
    ({ id, state, keptOut }) =>
      id === chosenId && (state === 'drifting' || (state === 'opened' && !keptOut)),
  );

  // An expiry that the member has seen here isn't mailed.
  useEffect(() => {
    if (inView && expired) void markRead();
  }, [inView, expired, markRead]);

  return (
    <Screen header={<TopBar title={t('own.title')} onBack={navigation.goBack} />}>
      {!bottles &&
        (failure ? (
          <ErrorState failure={failure} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        ))}
      {bottles?.length === 0 && (
        <EmptyState icon="compass" title={t('own.none.title')} message={t('own.none.message')} />
      )}
      {bottles?.map((bottle) => (
        <BottleCard key={bottle.id} bottle={bottle} onTakeBack={() => setChosenId(bottle.id)} />
      ))}
      <ReportLastFind />
      {takingBack && <TakeBackWindow bottle={takingBack} onClose={() => setChosenId(null)} />}
    </Screen>
  );
}
