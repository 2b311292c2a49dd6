import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmWindow } from '../../components/confirm-window';
import { Screen } from '../../components/screen';
import { EmptyState, ErrorState, LoadingState } from '../../components/states';
import { TopBar } from '../../components/top-bar';
import type { ScreenProps } from '../../routes/routes';
import { useAppSelector, useRequest } from '../../store/hooks';
import { loadOwnBottles, takeBottleBack } from '../../store/ocean-requests';
import { BottleCard } from './bottle-card';

export function MyBottlesScreen({ navigation }: ScreenProps<'MyBottles'>): ReactElement {
  const { t } = useTranslation('ocean');
  const bottles = useAppSelector(({ ocean }) => ocean.own);
  const { run: load, failure } = useRequest(loadOwnBottles);
  const [takingBack, setTakingBack] = useState<string | null>(null);

  useEffect(() => void load(), [load]);

  return (
    <Screen header={<TopBar title={t('own.title')} onBack={navigation.goBack} />}>
      {!bottles &&
        (failure ? <ErrorState failure={failure} onRetry={() => void load()} /> : <LoadingState />)}
      {bottles?.length === 0 && (
        <EmptyState icon="compass" title={t('own.none.title')} message={t('own.none.message')} />
      )}
      {bottles?.map((bottle) => (
        <BottleCard key={bottle.id} bottle={bottle} onTakeBack={() => setTakingBack(bottle.id)} />
      ))}
      {takingBack && <TakeBackWindow id={takingBack} onClose={() => setTakingBack(null)} />}
    </Screen>
  );
}

function TakeBackWindow({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('ocean');
  const { run, busy, failure } = useRequest(takeBottleBack);

  return (
    <ConfirmWindow
      danger
      title={t('own.confirm.title')}
      message={t('own.confirm.message')}
      confirmLabel={t('own.takeBack')}
      cancelLabel={t('own.confirm.cancel')}
      busy={busy}
      error={failure?.code === 'bottle_unavailable' ? t('own.confirm.tooLate') : failure}
      onConfirm={() => void run(id).then(({ ok }) => ok && onClose())}
      onClose={onClose}
    />
  );
}
