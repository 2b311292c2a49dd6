import type { EndedHold, Quota } from '@bottle/protocol/ocean';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnreachable } from '../../errors/failure';
import { LinkButton } from '../../components/link-button';
import { useWait } from '../../components/time-left';
import { describeFailure } from '../../i18n/describe-failure';
import { useAppDispatch } from '../../store/hooks';
import { useStopSkippingMutation } from '../../store/ocean/mutations';
import { endingShown, searchChanged } from '../../store/ocean/slice';
import { FEW_FINDS } from '../found-bottle/finds-left';
import { useEndingWords, type HoldEnding } from '../found-bottle/hold-ending';
import { ActionLink } from './action-link';
import type { OceanNotice } from './notice';
import { NoticeCard } from './notice-card';

interface Surroundings {
  quota: Quota;
  onReport: (bottleId: string) => void;
}

export function OceanNoticeCard({
  notice,
  ...around
}: { notice: OceanNotice } & Surroundings): ReactElement {
  const { t } = useTranslation(['ocean', 'common']);
  const dispatch = useAppDispatch();
  const wait = useWait(around.quota.pickupsRefillAt);

  if (notice.kind === 'ended') return <EndedCard {...notice} {...around} />;

  if (notice.kind === 'failure') {
    const unreachable = isUnreachable(notice.failure);
    return (
      <NoticeCard
        icon={unreachable ? 'wifi-off' : 'alert-circle'}
        title={describeFailure(notice.failure)}
        message={unreachable ? t('common:checkConnection') : undefined}
        onClose={notice.closable ? () => dispatch(searchChanged(null)) : undefined}
      />
    );
  }

  return notice.limit === 'few_finds' ? (
    <NoticeCard
      icon="info"
      title={t('limit.findsLeft', { count: around.quota.findsLeft })}
      message={t('limit.why')}
      urgent={false}
    />
  ) : (
    <NoticeCard
      icon="clock"
      title={t(`common:errors.${notice.limit}`)}
      message={t('limit.wait', { wait })}
    />
  );
}

function EndedCard(props: { ending: HoldEnding; hold: EndedHold } & Surroundings): ReactElement {
  const { ending, hold, quota, onReport } = props;
  const { t } = useTranslation('ocean');
  const dispatch = useAppDispatch();
  const [stopSkipping] = useStopSkippingMutation();
  const { icon, title, message } = useEndingWords(ending);
  const nearLimit = ending === 'returned' && quota.findsLeft <= FEW_FINDS;
  const close = () => dispatch(endingShown(hold.foundAt));
  const { skippedLanguage } = hold;

  if (skippedLanguage) {
    return (
      <NoticeCard
        icon="skip-forward"
        title={t('language.skipped', { language: t(`languages.${skippedLanguage}`) })}
        message={message}
        action={
          <ActionLink label={t('language.undo')} action={() => stopSkipping(skippedLanguage)} />
        }
        onClose={close}
      />
    );
  }
  return (
    <NoticeCard
      icon={icon}
      title={title}
      message={nearLimit ? t('limit.findsLeft', { count: quota.findsLeft }) : message}
      action={
        <LinkButton
          label={t('found.report')}
          centred={false}
          onPress={() => onReport(hold.bottleId)}
        />
      }
      onClose={close}
    />
  );
}
