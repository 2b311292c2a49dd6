import type { OwnBottle } from '@bottle/protocol/ocean';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmWindow } from '../../components/confirm-window';
import { useServerClock } from '../../store/hooks';
import { useTakeBottleBackMutation } from '../../store/ocean/mutations';
import { failureOf } from '../../store/server';

const quotaMonth = (instant: string | number): string =>
  new Date(instant).toLocaleDateString('en', { timeZone: 'Europe/Zurich', month: 'numeric' });

export function TakeBackWindow(props: { bottle: OwnBottle; onClose: () => void }): ReactElement {
  const { bottle, onClose } = props;
  const { t } = useTranslation(['ocean', 'common']);
  const [now] = useState(useServerClock().now);
  const [takeBack, { isLoading, error }] = useTakeBottleBackMutation();

  // The bottle goes back to the month that it was thrown in, which helps only while that lasts.
  const refunded = bottle.timesFound === 0 && quotaMonth(bottle.createdAt) === quotaMonth(now);
  const cost = refunded ? 'refunded' : bottle.timesFound > 0 ? 'found' : 'lastMonth';
  const words =
    bottle.state === 'opened'
      ? {
          title: t('own.keepOut.title'),
          message: t('own.keepOut.message'),
          confirmLabel: t('own.keepOut.action'),
        }
      : {
          title: t('own.confirm.title'),
          message: t(`own.confirm.${cost}`),
          confirmLabel: t('own.takeBack'),
          cancelLabel: t('own.confirm.cancel'),
        };

  return (
    <ConfirmWindow
      {...words}
      danger
      busy={isLoading}
      error={isLoading ? null : failureOf(error)}
      onConfirm={() => void takeBack(bottle.id).then((result) => !result.error && onClose())}
      onClose={onClose}
    />
  );
}
