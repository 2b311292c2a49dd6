import type { Me } from '@bottle/protocol/me';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteLink } from '../../components/invite-link';
import { LinkButton } from '../../components/link-button';
import { usePreferencesQuery, useSwitchMailMutation } from '../../store/account/settings';
import { useAppSelector } from '../../store/hooks';
import { useSetWatchingMutation } from '../../store/ocean/mutations';
import { selectIsLooking, selectOcean } from '../../store/ocean/queries';
import { ActionLink } from './action-link';
import { NoticeCard } from './notice-card';
import { SkippedLanguagesWindow } from './skipped-languages';

/** Says that the sea has nothing new, offers the watch, and shows it for as long as it is on. */
export function WatchCard({ me, hasNew }: { me: Me; hasNew: boolean }): ReactElement {
  const { t } = useTranslation('ocean');
  const searched = useAppSelector(({ ocean }) => ocean.search === 'empty');
  const looking = useAppSelector(selectIsLooking) && !searched;
  const onlySkipped = useAppSelector((state) => selectOcean(state)?.onlySkipped) && !looking;
  const { data: preferences } = usePreferencesQuery();
  const [setWatching] = useSetWatchingMutation();
  const [switchMail] = useSwitchMailMutation();
  const [choosing, setChoosing] = useState(false);
  const { watching } = me;
  const unreachable = watching && preferences && !preferences.mail && !preferences.push;

  function title(): string {
    if (looking) return t('empty.looking');
    if (hasNew) return t('watch.arrived');
    return t(onlySkipped ? 'empty.onlySkipped' : searched ? 'empty.title' : 'empty.nothingNew');
  }

  function advice(): string | undefined {
    if (unreachable) return t('watch.unreachable');
    if (looking) return undefined;
    if (!watching) return searched && me.quota.bottlesLeft > 0 ? t('empty.suggestion') : undefined;
    if (hasNew) return t('watch.stillOn');
    return preferences && t(preferences.mail ? 'watch.mail' : 'watch.push');
  }

  function remedy(): ReactElement | null {
    if (unreachable)
      return <ActionLink label={t('watch.turnOnMail')} action={() => switchMail(true)} />;
    if (onlySkipped) {
      return (
        <LinkButton label={t('language.title')} centred={false} onPress={() => setChoosing(true)} />
      );
    }
    return looking || hasNew ? null : <InviteLink centred={false} />;
  }

  return (
    <>
      <NoticeCard
        icon={watching ? 'bell' : 'wind'}
        title={title()}
        message={advice()}
        urgent={searched}
        action={
          <>
            <ActionLink
              label={t(watching ? 'watch.stop' : 'watch.start')}
              action={() => setWatching(!watching)}
            />
            {remedy()}
          </>
        }
      />
      {choosing && <SkippedLanguagesWindow onClose={() => setChoosing(false)} />}
    </>
  );
}
