import type { Me } from '@bottle/protocol/me';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/link-button';
import { useDoubleTapGuard } from '../../components/use-double-tap-guard';
import { describeFailure } from '../../i18n/describe-failure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useSetWatchingMutation } from '../../store/ocean/mutations';
import { failureOf } from '../../store/server';
import { toastShown } from '../../store/toast';
import { NoticeCard } from './notice-card';

interface WatchCardProps {
  me: Me;
  hasNew: boolean;
  /** Leaves out the middle line. */
  brief: boolean;
}

/** Says that the sea has nothing new, offers the watch, and shows it for as long as it is on. */
export function WatchCard({ me, hasNew, brief }: WatchCardProps): ReactElement {
  const { t } = useTranslation('ocean');
  const dispatch = useAppDispatch();
  const searched = useAppSelector(({ ocean }) => ocean.search === 'empty');
  const [setWatching, { isLoading }] = useSetWatchingMutation();
  const { justTapped, noteTap } = useDoubleTapGuard();
  const busy = isLoading || justTapped;
  const { watching } = me;

  async function toggle(): Promise<void> {
    if (busy) return;
    noteTap();
    const failure = failureOf((await setWatching(!watching)).error);
    if (failure) dispatch(toastShown(describeFailure(failure)));
  }

  function advice(): string | undefined {
    if (watching) return t(hasNew ? 'watch.stillOn' : 'watch.on');
    return searched && me.quota.bottlesLeft > 0 ? t('empty.suggestion') : undefined;
  }

  return (
    <NoticeCard
      icon={watching ? 'bell' : 'wind'}
      title={t(hasNew ? 'watch.arrived' : searched ? 'empty.title' : 'empty.nothingNew')}
      message={brief ? undefined : advice()}
      urgent={searched}
      action={
        <LinkButton
          label={t(watching ? 'watch.stop' : 'watch.start')}
          centred={false}
          colour={busy ? 'hint' : 'accent'}
          aria-busy={busy}
          onPress={() => void toggle()}
        />
      }
    />
  );
}
